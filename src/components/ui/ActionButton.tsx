import { clsx } from 'clsx';
import type { ReactElement } from 'react';

import type { IconName, UiAction } from '@/types/ui';

import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const VARIANTS = {
  primary: { className: '', color: 'white' },
  secondary: { className: 'bg-primarySoft', color: 'primary' },
  danger: { className: 'bg-danger', color: 'onPrimary' },
  plain: { className: '', color: 'primary' },
} as const;

interface ActionButtonProps extends UiAction {
  /** A screen has at most one `primary` button. */
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  className?: string;
}

export const ActionButton = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  className,
}: ActionButtonProps): ReactElement => {
  const { color } = VARIANTS[variant];

  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      className={clsx(
        'min-h-[52px] flex-row items-center justify-center gap-2 overflow-hidden rounded-button px-4 py-1',
        VARIANTS[variant].className,
        className
      )}
    >
      {variant === 'primary' && <GradientFill />}
      {isBusy && <Spinner color={color} />}
      {icon && !isBusy && <Icon name={icon} color={color} />}
      <Typography variant="button" color={color} className="shrink text-center">
        {label}
      </Typography>
    </Touchable>
  );
};
