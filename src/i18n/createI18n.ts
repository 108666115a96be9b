// Hermes has no Intl.PluralRules; without this, Ukrainian counts all take one form.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { Language } from '@/types/appState';

import * as de from './locales/de';
import * as en from './locales/en';
import * as es from './locales/es';
import * as fr from './locales/fr';
import * as uk from './locales/uk';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const TRANSLATIONS = { en, uk, es, de, fr } satisfies Record<Language, typeof en>;

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  // With inline resources and initAsync off, the instance is ready when init returns.
  void instance.init({
    lng: language,
    resources: { [language]: { translation: { ...TRANSLATIONS[language] } } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
