import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CoverImage } from '@/components/ui/CoverImage';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { FLOATING_SHADOW } from '@/constants/theme';
import guitarCover from '@assets/covers/guitar.jpg';
import onionsCover from '@assets/covers/onions.jpg';
import podcastCover from '@assets/covers/podcast.jpg';

import { SourceMark } from './SourceMark';

const CARDS = [
  { cover: onionsCover, sourceKind: 'instagram', offsetX: -76, offsetY: 12, angle: '-9deg' },
  { cover: podcastCover, sourceKind: 'spotify', offsetX: 76, offsetY: 12, angle: '9deg' },
  { cover: guitarCover, sourceKind: 'youtube', offsetX: 0, offsetY: -10, angle: '0deg' },
] as const;

const COVER_FRAME = { height: 90, borderTopLeftRadius: 16, borderTopRightRadius: 16 };

/** Three miniature save cards in a fan. */
export const SaveStackIllustration = (): ReactElement => (
  <View aria-hidden className="h-48 w-full items-center justify-center">
    {CARDS.map(({ cover, sourceKind, offsetX, offsetY, angle }) => (
      <View
        key={sourceKind}
        className="absolute w-[136px] rounded-card bg-surface"
        style={{
          ...FLOATING_SHADOW,
          transform: [{ translateX: offsetX }, { translateY: offsetY }, { rotate: angle }],
        }}
      >
        <CoverImage source={cover} style={COVER_FRAME} />
        <View className="flex-row items-center gap-2 p-2.5">
          <SourceMark sourceKind={sourceKind} size={24} />
          <View className="flex-1 gap-1.5">
            <SkeletonBlock className="h-2" />
            <SkeletonBlock className="h-2 w-3/5" />
          </View>
        </View>
      </View>
    ))}
  </View>
);
