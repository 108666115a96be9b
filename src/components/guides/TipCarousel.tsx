import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionButton } from '@/components/ui/ActionButton';
import { TextButton } from '@/components/ui/TextButton';
import { Typography } from '@/components/ui/Typography';
import { TRIAL_DURATION_DAYS } from '@/constants/limits';
import { useTrialStatus } from '@/hooks/trial/useTrialStatus';

import { AppLogo } from './AppLogo';
import { TipIndicator } from './TipIndicator';
import { type TipId, TipPage } from './TipPage';

const TIP_IDS: TipId[] = ['capture', 'moments', 'search', 'practice'];
/** The trial notice does not scroll, so larger text would displace the tips. */
const MAX_NOTICE_FONT_SCALE = 1.5;

interface TipCarouselProps {
  /** The label of the header button, which exits from any tip. */
  exitLabel: string;
  /** The label of the main button on the last tip. */
  finishLabel: string;
  onExit: () => void;
}

/** Leaves vertical drags to the page, which scrolls with large system text. */
function configurePanGesture(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-10, 10]);
}

export const TipCarousel = ({ exitLabel, finishLabel, onExit }: TipCarouselProps): ReactElement => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const trialStatus = useTrialStatus();
  const carouselRef = useRef<CarouselRef>(null);
  const [tipIndex, setTipIndex] = useState(0);
  const isLastTip = tipIndex === TIP_IDS.length - 1;

  return (
    <View className="flex-1" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <View className="flex-row items-center gap-2 py-1.5 pl-4 pr-2">
        <AppLogo size={28} />
        <Typography variant="heading" numberOfLines={1} allowFontScaling={false} className="flex-1">
          {t('common.appName')}
        </Typography>
        <TextButton label={exitLabel} onPress={onExit} />
      </View>
      <Carousel
        ref={carouselRef}
        data={TIP_IDS}
        loop={false}
        style={{ width, flex: 1 }}
        renderItem={({ item }) => <TipPage tipId={item} />}
        onConfigurePanGesture={configurePanGesture}
        onSnapToItem={setTipIndex}
      />
      <View className="gap-2 px-4 pb-3">
        <TipIndicator tipIndex={tipIndex} tipCount={TIP_IDS.length} />
        <ActionButton
          label={isLastTip ? finishLabel : t('guides.next')}
          onPress={isLastTip ? onExit : () => carouselRef.current?.next()}
        />
        {trialStatus.kind === 'notStarted' && (
          <Typography
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={MAX_NOTICE_FONT_SCALE}
            className="text-center"
          >
            {t('guides.trialNotice', { count: TRIAL_DURATION_DAYS })}
          </Typography>
        )}
      </View>
    </View>
  );
};
