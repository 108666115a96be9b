import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** The translated accessible name. */
  label: string;
}

/** The base of every control: it has a role, a label, and pressed and disabled states. */
export const Touchable = ({
  label,
  role = 'button',
  disabled,
  className,
  ...pressableProps
}: TouchableProps): ReactElement => (
  <Pressable
    role={role}
    aria-label={label}
    disabled={disabled}
    className={clsx('active:opacity-60', disabled && 'opacity-50', className)}
    {...pressableProps}
  />
);
