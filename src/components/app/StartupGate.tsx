import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/ErrorState';
import { ServicesContext } from '@/context/ServicesContext';
import { useAreFontsSettled } from '@/hooks/app/useAreFontsSettled';
import { useStartup } from '@/hooks/app/useStartup';
import type { PlatformAdapters } from '@/platform/PlatformAdapters';

interface StartupGateProps extends PropsWithChildren {
  adapters: PlatformAdapters;
}

/** Keeps the splash screen up until preferences, fonts and the database are ready. */
export const StartupGate = ({ adapters, children }: StartupGateProps): ReactElement | null => {
  const { t } = useTranslation();
  const startup = useStartup(adapters);
  const isSettled = useAreFontsSettled() && !startup.isPending;

  useEffect(() => {
    if (isSettled) adapters.systemUi.hideSplashScreen();
  }, [adapters, isSettled]);

  if (!isSettled) return null;
  if (!startup.isSuccess) {
    return (
      <ErrorState
        title={t('common.startupErrorTitle')}
        message={t('common.startupErrorMessage')}
        onRetry={startup.refetch}
      />
    );
  }

  return <ServicesContext value={startup.data}>{children}</ServicesContext>;
};
