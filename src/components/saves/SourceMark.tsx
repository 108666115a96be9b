import Entypo from '@expo/vector-icons/Entypo';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { SOURCE_COLORS } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import type { SourceKind } from '@/types/save';
import type { IconName } from '@/types/ui';

// Ionicons has no Spotify mark.
const SOURCE_ICONS: Record<Exclude<SourceKind, 'spotify'>, IconName> = {
  youtube: 'logo-youtube',
  instagram: 'logo-instagram',
  tiktok: 'logo-tiktok',
  reddit: 'logo-reddit',
  web: 'globe-outline',
};

interface SourceMarkProps {
  sourceKind: SourceKind;
  size?: number;
}

export const SourceMark = ({ sourceKind, size = 18 }: SourceMarkProps): ReactElement => {
  const { colors } = useTheme();
  const iconSize = Math.round(size * 0.66);
  const backgroundColor = SOURCE_COLORS[sourceKind];

  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor }}
    >
      {sourceKind === 'spotify' ? (
        <Entypo name="spotify" size={iconSize} color={colors.white} aria-hidden />
      ) : (
        <Icon name={SOURCE_ICONS[sourceKind]} size={iconSize} color="white" />
      )}
    </View>
  );
};
