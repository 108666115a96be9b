import { clsx } from 'clsx';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

interface GroupedCellProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualised list that looks like a RowGroup. */
export const GroupedCell = ({ isFirst, isLast, children }: GroupedCellProps): ReactElement => (
  <View
    className={clsx(
      'overflow-hidden border-x border-b border-border bg-surface',
      isFirst && 'rounded-t-card border-t',
      isLast && 'rounded-b-card'
    )}
  >
    {children}
  </View>
);
