import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View } from 'react-native';

import { Card } from './Card';

/** A card with a divider between its children. */
export const RowGroup = ({ children }: PropsWithChildren): ReactElement => (
  <Card>
    {Children.toArray(children)
      .filter(isValidElement)
      .map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <View className="h-px bg-border" />}
          {child}
        </Fragment>
      ))}
  </Card>
);
