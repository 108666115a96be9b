import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Typography } from '@/components/ui/Typography';

interface ViewerPagerProps {
  index: number;
  imageCount: number;
  onIndexChange: (index: number) => void;
}

/** The position in the gallery, between the buttons that are the alternative to swiping. */
export const ViewerPager = ({
  index,
  imageCount,
  onIndexChange,
}: ViewerPagerProps): ReactElement => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <View
      className="absolute bottom-0 left-0 right-0 bg-black/70"
      style={{ paddingBottom: insets.bottom }}
    >
      <View className="flex-row items-center justify-center gap-6 py-2">
        <IconButton
          icon="chevron-back"
          label={t('detail.viewer.previous')}
          disabled={index === 0}
          onPress={() => onIndexChange(index - 1)}
        />
        <Typography weight="medium" isTabular accessibilityLiveRegion="polite">
          {t('detail.viewer.position', { position: index + 1, imageCount })}
        </Typography>
        <IconButton
          icon="chevron-forward"
          label={t('detail.viewer.next')}
          disabled={index === imageCount - 1}
          onPress={() => onIndexChange(index + 1)}
        />
      </View>
    </View>
  );
};
