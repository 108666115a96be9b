import { selectSupportedLanguage } from '@/i18n/selectSupportedLanguage';

test.each([
  [['uk', 'en'], 'uk'],
  [['pl', 'de', 'en'], 'de'],
  [['ja'], 'en'],
  [[], 'en'],
])('the device languages %j select %s', (languageCodes, expectedLanguage) => {
  expect(selectSupportedLanguage(languageCodes)).toBe(expectedLanguage);
});
