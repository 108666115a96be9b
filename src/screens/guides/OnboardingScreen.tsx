import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TipCarousel } from '@/components/guides/TipCarousel';
import { useIncomingShareHold } from '@/hooks/app/useIncomingShareHold';
import { useUpdateAppState } from '@/hooks/app/useUpdateAppState';
import type { ScreenProps } from '@/types/navigation';

export const OnboardingScreen = ({ navigation }: ScreenProps<'Onboarding'>): ReactElement => {
  const { t } = useTranslation();
  const updateAppState = useUpdateAppState();
  useIncomingShareHold(true);

  const handleExit = (): void => {
    updateAppState({ hasSeenOnboarding: true });
    navigation.replace('Vault');
  };

  return (
    <TipCarousel exitLabel={t('guides.skip')} finishLabel={t('guides.start')} onExit={handleExit} />
  );
};
