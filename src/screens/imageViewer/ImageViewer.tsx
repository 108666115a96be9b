import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { DARK_THEME } from '@/constants/theme';
import { ThemeContext } from '@/context/ThemeContext';
import type { Attachment } from '@/types/saveChildren';

import { GalleryImage } from './GalleryImage';
import { ViewerHeader } from './ViewerHeader';
import { ViewerPager } from './ViewerPager';

interface ImageViewerProps {
  attachments: readonly Attachment[];
  initialAttachmentId: string;
}

/** Shows the images among `attachments`, on black in both themes. */
export const ImageViewer = ({
  attachments,
  initialAttachmentId,
}: ImageViewerProps): ReactElement => {
  const images = attachments.filter(attachment => attachment.kind === 'image');
  const initialIndex = images.findIndex(image => image.id === initialAttachmentId);
  const isFocused = useIsFocused();
  const galleryRef = useRef<GalleryRefType>(null);
  const [activeIndex, setActiveIndex] = useState(initialIndex);
  const [areControlsVisible, setAreControlsVisible] = useState(true);
  const activeImage = images[activeIndex];

  return (
    <ThemeContext value={DARK_THEME}>
      {isFocused && <StatusBar style="light" />}
      <View className="flex-1 bg-black">
        <Gallery
          ref={galleryRef}
          data={images}
          keyExtractor={image => image.id}
          renderItem={(image, index) => (
            <GalleryImage image={image} isActive={index === activeIndex} />
          )}
          initialIndex={initialIndex}
          windowSize={3}
          gap={16}
          tapOnEdgeToItem={false}
          onIndexChange={setActiveIndex}
          onTap={() => setAreControlsVisible(areVisible => !areVisible)}
        />
        {areControlsVisible && activeImage && <ViewerHeader image={activeImage} />}
        {areControlsVisible && images.length > 1 && (
          <ViewerPager
            index={activeIndex}
            imageCount={images.length}
            onIndexChange={index => galleryRef.current?.setIndex(index)}
          />
        )}
      </View>
    </ThemeContext>
  );
};
