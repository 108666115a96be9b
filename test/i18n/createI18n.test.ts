import { createI18n } from '@/i18n/createI18n';

test.each([
  ['en', 1, '1 save'],
  ['en', 1200, '1,200 saves'],
  ['uk', 1, '1 запис'],
  ['uk', 3, '3 записи'],
  ['uk', 11, '11 записів'],
  ['uk', 21, '21 запис'],
  ['es', 2, '2 guardados'],
  ['de', 1200, '1.200 Einträge'],
  ['fr', 0, '0 fiche'],
] as const)('%s formats a count of %i as "%s"', (language, count, expectedText) => {
  expect(createI18n(language).t('saves.count', { count })).toBe(expectedText);
});
