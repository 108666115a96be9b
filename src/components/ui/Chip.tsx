import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName, UiAction } from '@/types/ui';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ChipProps extends UiAction {
  isSelected?: boolean;
  icon?: IconName;
  /** Drawn before the label, for marks that are not plain icons. */
  leading?: ReactNode;
  trailingIcon?: IconName;
  /** Keeps `label` for screen readers only. */
  isIconOnly?: boolean;
}

/** A 36-point pill inside a 44-point touch target, so wrapped rows need no vertical gap. */
export const Chip = ({
  label,
  onPress,
  isSelected,
  icon,
  leading,
  trailingIcon,
  isIconOnly = false,
}: ChipProps): ReactElement => {
  const color = isSelected ? 'onPrimary' : 'text';

  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      aria-selected={isSelected}
      className="max-w-full py-1"
    >
      <View
        className={clsx(
          'min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3',
          isSelected ? 'border-primary bg-primary' : 'border-border bg-surface'
        )}
      >
        {leading}
        {icon && <Icon name={icon} size={16} color={color} />}
        {!isIconOnly && (
          <Typography variant="label" color={color} numberOfLines={1} className="shrink">
            {label}
          </Typography>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
};
