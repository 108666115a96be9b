import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import { useAppState } from '@/hooks/app/useAppState';
import { createI18n } from '@/i18n/createI18n';
import { selectSupportedLanguage } from '@/i18n/selectSupportedLanguage';
import type { SystemUi } from '@/platform/PlatformAdapters';

interface LanguageProviderProps extends PropsWithChildren {
  systemUi: SystemUi;
}

export const LanguageProvider = ({ systemUi, children }: LanguageProviderProps): ReactElement => {
  const chosenLanguage = useAppState(state => state.language);
  // One instance for each language, so the first render after a switch is already translated.
  const i18n = useMemo(
    () => createI18n(chosenLanguage ?? selectSupportedLanguage(systemUi.getLanguageCodes())),
    [chosenLanguage, systemUi]
  );

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
};
