import { createFormatters } from '@/i18n/createFormatters';
import { createI18n } from '@/i18n/createI18n';
import { LANGUAGES } from '@/types/appState';

const getLocalTime = (isoDateTime: string) => new Date(isoDateTime).getTime();

/** Expected values are in the order of LANGUAGES: en, uk, es, de, fr. */
const FORMATTERS = LANGUAGES.map(language =>
  createFormatters(createI18n(language), () => getLocalTime('2027-03-15T12:00'))
);

test.each([
  ['2027-01-03T09:00', ['3 January', '3 січня', '3 de enero', '3. Januar', '3 janvier']],
  [
    '2025-05-09T09:00',
    ['9 May 2025', '9 травня 2025', '9 de mayo de 2025', '9. Mai 2025', '9 mai 2025'],
  ],
])('formatDate formats %s in each language', (dateTime, expectedTexts) => {
  expect(FORMATTERS.map(({ formatDate }) => formatDate(getLocalTime(dateTime)))).toEqual(
    expectedTexts
  );
});

test.each([
  ['2027-03-15T00:01', ['Today', 'Сьогодні', 'Hoy', 'Heute', 'Aujourd’hui']],
  ['2027-03-14T23:59', ['Yesterday', 'Учора', 'Ayer', 'Gestern', 'Hier']],
  ['2027-03-13T23:59', ['13 March', '13 березня', '13 de marzo', '13. März', '13 mars']],
])('formatDay formats %s in each language', (dateTime, expectedTexts) => {
  expect(FORMATTERS.map(({ formatDay }) => formatDay(getLocalTime(dateTime)))).toEqual(
    expectedTexts
  );
});

test.each([
  ['2027-03-15T12:00', ['now', 'щойно', 'ahora', 'jetzt', 'à l’instant']],
  ['2027-03-15T11:55', ['5m', '5 хв', '5 min', '5 Min.', '5 min']],
  ['2027-03-15T10:00', ['2h', '2 год', '2 h', '2 Std.', '2 h']],
  ['2027-03-12T09:00', ['3d', '3 дн.', '3 d', '3 Tg.', '3 j']],
  ['2027-01-03T09:00', ['3 Jan', '3 січ.', '3 ene', '3. Jan.', '3 janv.']],
])('formatAge formats %s in each language', (dateTime, expectedTexts) => {
  expect(FORMATTERS.map(({ formatAge }) => formatAge(getLocalTime(dateTime)))).toEqual(
    expectedTexts
  );
});

test('formatTime uses the 24-hour clock in each language', () => {
  const texts = FORMATTERS.map(({ formatTime }) => formatTime(getLocalTime('2027-03-14T21:05')));

  expect(texts).toEqual(['21:05', '21:05', '21:05', '21:05', '21:05']);
});

test.each([
  [327_680, ['320 KB', '320 КБ', '320 KB', '320 KB', '320 Ko']],
  [4_404_019, ['4.2 MB', '4,2 МБ', '4,2 MB', '4,2 MB', '4,2 Mo']],
])('formatFileSize formats %i bytes in each language', (byteCount, expectedTexts) => {
  expect(FORMATTERS.map(({ formatFileSize }) => formatFileSize(byteCount))).toEqual(expectedTexts);
});
