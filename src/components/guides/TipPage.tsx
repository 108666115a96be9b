import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Typography } from '@/components/ui/Typography';

import { CaptureIllustration } from './CaptureIllustration';
import { IllustrationFrame } from './IllustrationFrame';
import { MomentsIllustration } from './MomentsIllustration';
import { PracticeIllustration } from './PracticeIllustration';
import { SearchIllustration } from './SearchIllustration';

const ILLUSTRATIONS = {
  capture: CaptureIllustration,
  moments: MomentsIllustration,
  search: SearchIllustration,
  practice: PracticeIllustration,
};

/** Below this window height, a smaller title leaves space for the illustration. */
const MIN_TALL_WINDOW_HEIGHT = 700;

export type TipId = keyof typeof ILLUSTRATIONS;

export const TipPage = ({ tipId }: { tipId: TipId }): ReactElement => {
  const { t } = useTranslation();
  const isTallWindow = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  const Illustration = ILLUSTRATIONS[tipId];

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow justify-center px-4">
      <IllustrationFrame>
        <Illustration />
      </IllustrationFrame>
      <View className={isTallWindow ? 'gap-3 px-4 pb-6 pt-8' : 'gap-1.5 pt-3'}>
        <Typography
          variant={isTallWindow ? 'display' : 'title'}
          role="heading"
          className="text-center"
        >
          {t(`guides.tips.${tipId}.title`)}
        </Typography>
        <Typography color="textMuted" className="min-h-16 text-center">
          {t(`guides.tips.${tipId}.message`)}
        </Typography>
      </View>
    </ScrollView>
  );
};
