import { type Language, LANGUAGES } from '@/types/appState';

function isSupportedLanguage(languageCode: string): languageCode is Language {
  return LANGUAGES.some(language => language === languageCode);
}

/** Returns the first of `languageCodes` that the app is translated into, else English. */
export function selectSupportedLanguage(languageCodes: readonly string[]): Language {
  return languageCodes.find(isSupportedLanguage) ?? 'en';
}
