import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import type { IconName, UiAction } from '@/types/ui';

interface ActionRowProps extends UiAction {
  icon?: IconName;
  hint?: string;
}

/** The row at the end of an editable list that adds to it. */
export const ActionRow = ({
  label,
  onPress,
  icon = 'add-circle',
  hint,
}: ActionRowProps): ReactElement => (
  <ListRow
    leading={<Icon name={icon} size={22} color="primary" />}
    title={label}
    titleColor="primary"
    subtitle={hint}
    trailing={null}
    onPress={onPress}
  />
);
