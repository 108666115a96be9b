import { Image, type ImageStyle } from 'expo-image';
import type { ReactElement } from 'react';

import { useTheme } from '@/context/ThemeContext';

interface CoverImageProps {
  /** A URI, or the id of a bundled asset. */
  source: string | number;
  style: ImageStyle;
  onError?: () => void;
}

/** A decorative image that fills its frame. */
export const CoverImage = ({ source, style, onError }: CoverImageProps): ReactElement => {
  const { colors } = useTheme();

  return (
    <Image
      source={source}
      recyclingKey={String(source)}
      contentFit="cover"
      accessible={false}
      style={{ backgroundColor: colors.surfaceMuted, ...style }}
      onError={onError}
    />
  );
};
