import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/constants/theme';
import type { IconName, UiAction } from '@/types/ui';

import { ActionButton } from './ActionButton';
import { IconTile } from './IconTile';
import { Typography } from './Typography';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: UiAction;
}

export const EmptyState = ({
  icon,
  tone = 'primary',
  title,
  message,
  action,
}: EmptyStateProps): ReactElement => (
  <View className="grow items-center justify-center gap-2 px-6 pb-16 pt-10">
    <IconTile icon={icon} tone={tone} size={72} />
    <Typography variant="title" role="heading" className="mt-3 text-center">
      {title}
    </Typography>
    <Typography color="textMuted" className="max-w-80 text-center">
      {message}
    </Typography>
    {action && <ActionButton {...action} variant="secondary" className="mt-4 min-w-44" />}
  </View>
);
