import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';

import { DataSection } from './DataSection';
import { HelpSection } from './HelpSection';
import { PreferencesSection } from './PreferencesSection';
import { TrialCard } from './TrialCard';

export const SettingsScreen = (): ReactElement => {
  const { t } = useTranslation();

  return (
    <ScrollScreen>
      <ScreenHeader title={t('settings.title')} />
      <TrialCard />
      <PreferencesSection />
      <DataSection />
      <HelpSection />
    </ScrollScreen>
  );
};
