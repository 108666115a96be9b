import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { formatTimestamp } from '@/utils/time/formatTimestamp';

export const MomentBadge = ({ seconds }: { seconds: number }): ReactElement => (
  <View className="min-h-[30px] min-w-[76px] flex-row items-center justify-center gap-1 rounded-badge bg-primarySoft px-2">
    <Icon name="play" size={12} color="primary" />
    <Typography variant="label" weight="semibold" color="primary" isTabular>
      {formatTimestamp(seconds)}
    </Typography>
  </View>
);
