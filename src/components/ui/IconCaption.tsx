import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/types/ui';

import { Icon } from './Icon';
import { Typography } from './Typography';

interface IconCaptionProps {
  icon: IconName;
  text: string;
}

export const IconCaption = ({ icon, text }: IconCaptionProps): ReactElement => (
  <View className="flex-row items-center gap-1">
    <Icon name={icon} size={15} color="textMuted" />
    <Typography variant="caption" color="textMuted" numberOfLines={1} className="shrink">
      {text}
    </Typography>
  </View>
);
