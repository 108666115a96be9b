import { clsx } from 'clsx';
import type { ReactElement } from 'react';

import type { ColorName } from '@/constants/theme';
import type { UiAction } from '@/types/ui';

import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface TextButtonProps extends UiAction {
  /** A fuller name for screen readers, where `label` relies on its surroundings. */
  accessibilityLabel?: string;
  color?: ColorName;
  isDisabled?: boolean;
  className?: string;
}

export const TextButton = ({
  label,
  onPress,
  accessibilityLabel = label,
  color = 'primary',
  isDisabled,
  className,
}: TextButtonProps): ReactElement => (
  <Touchable
    label={accessibilityLabel}
    onPress={() => onPress()}
    disabled={isDisabled}
    className={clsx('min-h-11 min-w-11 items-center justify-center px-2', className)}
  >
    <Typography weight="semibold" color={color} className="text-center">
      {label}
    </Typography>
  </Touchable>
);
