import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/constants/theme';
import type { IconName } from '@/types/ui';

import { IconTile } from './IconTile';
import { Typography } from './Typography';

export interface StatusPanelProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
}

/** A centred icon, title and sentence, above `children` such as details and buttons. */
export const StatusPanel = ({
  icon,
  tone = 'primary',
  title,
  message,
  children,
}: StatusPanelProps): ReactElement => (
  <View className="gap-2">
    <View className="items-center gap-1.5 px-2 pb-3 pt-1">
      <IconTile icon={icon} tone={tone} size={64} />
      <Typography variant="title" role="heading" className="mt-2 text-center">
        {title}
      </Typography>
      {message !== undefined && (
        <Typography color="textMuted" className="text-center">
          {message}
        </Typography>
      )}
    </View>
    {children}
  </View>
);
