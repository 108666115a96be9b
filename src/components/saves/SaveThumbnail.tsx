import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CoverImage } from '@/components/ui/CoverImage';
import { SOURCE_COLORS } from '@/constants/theme';
import { usePreviewImage } from '@/hooks/saves/usePreviewImage';
import type { SaveHeadline } from '@/types/save';

import { SourceMark } from './SourceMark';

/** 14% opacity, as the alpha suffix of a hex colour. */
const TINT_ALPHA = '24';

interface SaveThumbnailProps {
  save: Pick<SaveHeadline, 'imageUrl' | 'sourceKind'>;
  size?: number;
}

/** The save's image, or its source's mark on a tint when it has none. */
export const SaveThumbnail = ({ save, size = 56 }: SaveThumbnailProps): ReactElement => {
  const image = usePreviewImage(save.imageUrl);
  const frame = { width: size, height: size, borderRadius: 12 };
  if (image) return <CoverImage {...image} style={frame} />;

  const backgroundColor = `${SOURCE_COLORS[save.sourceKind]}${TINT_ALPHA}`;
  return (
    <View className="items-center justify-center" style={{ ...frame, backgroundColor }}>
      <SourceMark sourceKind={save.sourceKind} size={size / 2} />
    </View>
  );
};
