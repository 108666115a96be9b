import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Tone, TONES } from '@/constants/theme';
import type { IconName, UiAction } from '@/types/ui';

import { Icon } from './Icon';
import { TextButton } from './TextButton';
import { TintedView } from './TintedView';
import { Typography } from './Typography';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  action?: UiAction;
}

export const Banner = ({ tone, icon, title, message, action }: BannerProps): ReactElement => {
  const color = TONES[tone].foreground;

  return (
    <TintedView tone={tone} className="flex-row items-center gap-3 rounded-button px-3.5">
      <Icon name={icon} size={22} color={color} />
      <View className="flex-1 py-3">
        <Typography weight="semibold" color={color}>
          {title}
        </Typography>
        {message !== undefined && (
          <Typography variant="caption" color={color}>
            {message}
          </Typography>
        )}
      </View>
      {action && <TextButton {...action} className="-mr-2 max-w-[45%]" />}
    </TintedView>
  );
};
