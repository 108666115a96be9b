import type { ReactElement } from 'react';

import { Icon } from './Icon';

export const SelectionMark = ({ isSelected }: { isSelected: boolean }): ReactElement => (
  <Icon
    name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
    size={24}
    color={isSelected ? 'primary' : 'textMuted'}
  />
);
