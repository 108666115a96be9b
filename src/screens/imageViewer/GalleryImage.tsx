import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';

import { StatusPanel } from '@/components/ui/StatusPanel';
import { useAttachmentFile } from '@/hooks/attachments/useAttachmentFile';
import type { Attachment } from '@/types/saveChildren';

interface GalleryImageProps {
  image: Attachment;
  isActive: boolean;
}

export const GalleryImage = ({ image, isActive }: GalleryImageProps): ReactElement => {
  const { t } = useTranslation();
  const windowSize = useWindowDimensions();
  const file = useAttachmentFile(image);
  // The Gallery limits panning to the size of this view, so it must match the visible image.
  const [aspectRatio, setAspectRatio] = useState(windowSize.width / windowSize.height);
  const [hasDecodeError, setHasDecodeError] = useState(false);

  return (
    <View aria-hidden={!isActive}>
      {file.status === 'missing' && (
        <StatusPanel
          icon="alert-circle-outline"
          tone="muted"
          title={t('attachments.unavailable')}
        />
      )}
      {hasDecodeError && (
        <StatusPanel
          icon="image"
          tone="muted"
          title={t('detail.viewer.decodeErrorTitle')}
          message={t('detail.viewer.decodeErrorMessage')}
        />
      )}
      {file.status === 'available' && !hasDecodeError && (
        <Image
          accessible
          accessibilityRole="image"
          accessibilityLabel={image.name}
          source={file.displayUri}
          contentFit="contain"
          // Zooming needs the full resolution; adjacent images stay downscaled to save memory.
          allowDownscaling={!isActive}
          style={fitContainer(aspectRatio, windowSize)}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          onError={() => setHasDecodeError(true)}
        />
      )}
    </View>
  );
};
