import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { UiAction } from '@/types/ui';

import { TextButton } from './TextButton';
import { Typography } from './Typography';

interface SheetHeaderProps {
  title: string;
  message?: string;
  action?: UiAction;
}

export const SheetHeader = ({ title, message, action }: SheetHeaderProps): ReactElement => (
  <View>
    <View className="min-h-11 flex-row items-center justify-between gap-2">
      <Typography variant="title" role="heading" numberOfLines={3} className="shrink py-1">
        {title}
      </Typography>
      {action && <TextButton {...action} className="-mr-2" />}
    </View>
    {message !== undefined && <Typography color="textMuted">{message}</Typography>}
  </View>
);
