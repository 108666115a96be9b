import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TipCarousel } from '@/components/guides/TipCarousel';
import type { ScreenProps } from '@/types/navigation';

export const GuideScreen = ({ navigation }: ScreenProps<'Guide'>): ReactElement => {
  const { t } = useTranslation();

  return (
    <TipCarousel
      exitLabel={t('common.close')}
      finishLabel={t('common.done')}
      onExit={() => navigation.goBack()}
    />
  );
};
