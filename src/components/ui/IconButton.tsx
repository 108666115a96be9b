import { clsx } from 'clsx';
import type { ReactElement } from 'react';

import type { ColorName } from '@/constants/theme';
import type { IconName } from '@/types/ui';

import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  color?: ColorName;
  size?: number;
  isOutlined?: boolean;
}

export const IconButton = ({
  icon,
  color,
  size = 22,
  isOutlined = false,
  className,
  ...touchableProps
}: IconButtonProps): ReactElement => (
  <Touchable
    className={clsx(
      'h-11 w-11 items-center justify-center',
      isOutlined && 'rounded-full border border-border bg-surface',
      className
    )}
    {...touchableProps}
  >
    <Icon name={icon} size={size} color={color} />
  </Touchable>
);
