import fc from 'fast-check';

import {
  MAX_LINKS_PER_SHARE,
  MAX_SHARED_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_URL_LENGTH,
} from '@/constants/limits';
import { getDisplayTitle } from '@/utils/links/getDisplayTitle';
import { parseSharedText } from '@/utils/links/parseSharedText';

const buildLinkList = (linkCount: number) =>
  Array.from({ length: linkCount }, (_, index) => `https://example.com/${index}`).join('\n');

test.each([
  ['Best dal – https://example.com/dal', 'Best dal'],
  ['https://example.com/dal\nBest dal', 'Best dal'],
  ['[Best dal](https://example.com/dal)', 'Best dal'],
  ['"Best dal" https://example.com/dal via @cook', 'Best dal'],
  ['Check this out: Best dal https://example.com/dal', 'Best dal'],
  ['Best dal https://example.com/dal\n\nSent from my iPhone', 'Best dal'],
  ['Як варити борщ: https://example.com/dal', 'Як варити борщ'],
  ['Watch "Best dal" on YouTube https://youtu.be/abc', 'Best dal'],
  ['Best dal https://example.com/dalhttps://example.com/dal', 'Best dal'],
  ['Take a look! 📌 https://pin.it/abc', null],
  ['.NET basics https://example.com/a', '.NET basics'],
  ['Check out this video! https://example.com/dal', null],
  ['(https://example.com/dal).', null],
])('suggests for %j the title %p', (text, suggestedTitle) => {
  expect(parseSharedText(text)).toMatchObject({ kind: 'links', suggestedTitle });
});

test('shortens the suggested title to MAX_TITLE_LENGTH', () => {
  expect(parseSharedText(`${'a'.repeat(900)} https://example.com`)).toMatchObject({
    suggestedTitle: `${'a'.repeat(MAX_TITLE_LENGTH - 1)}…`,
  });
});

test('returns three links on three lines, without a title', () => {
  expect(parseSharedText(`Dinner\n${buildLinkList(3)}`)).toMatchObject({
    links: [
      { url: 'https://example.com/0' },
      { url: 'https://example.com/1' },
      { url: 'https://example.com/2' },
    ],
    suggestedTitle: null,
  });
});

test('keeps the first of two forms of one link', () => {
  expect(parseSharedText('https://example.com/a/ https://example.com/a')).toMatchObject({
    links: [{ url: 'https://example.com/a/' }],
  });
});

test('accepts MAX_LINKS_PER_SHARE links', () => {
  expect(parseSharedText(buildLinkList(MAX_LINKS_PER_SHARE))).toHaveProperty(
    'links.length',
    MAX_LINKS_PER_SHARE
  );
});

test.each([
  ['empty', ' \n'],
  ['noLink', 'javascript:void(0)'],
  ['textTooLong', 'https://example.com '.padEnd(MAX_SHARED_TEXT_LENGTH + 1, 'a')],
  ['tooManyLinks', buildLinkList(MAX_LINKS_PER_SHARE + 1)],
  ['urlTooLong', 'https://example.com/'.padEnd(MAX_URL_LENGTH + 1, 'a')],
])('reports %s', (reason, text) => {
  expect(parseSharedText(text)).toEqual({ kind: 'error', reason });
});

test.each(['a.', 'a-', 'a@', '(', '- ', '1:', 'spotify:'])(
  'finds the link after a maximal repetition of "%s"',
  unit => {
    const text = ' https://example.com/a'.padStart(MAX_SHARED_TEXT_LENGTH, unit);

    expect(parseSharedText(text)).toMatchObject({ links: [{ url: 'https://example.com/a' }] });
  }
);

test('any text gives an error reason or links that have a display title', () => {
  const fragments = fc.constantFrom(
    'https://',
    'youtu.be/',
    'example.com',
    'xn--',
    '/@',
    '%',
    '%C1',
    '?t=',
    '#',
    '[',
    ':',
    '.',
    '\ud83d',
    'ї'
  );
  const texts = fc
    .array(fc.oneof(fragments, fragments, fc.string({ unit: 'binary', maxLength: 3 })))
    .map(parts => parts.join(''));

  fc.assert(
    fc.property(fc.constantFrom('', 'https://'), texts, (prefix, text) => {
      const result = parseSharedText(prefix + text);
      const outcome =
        result.kind === 'error'
          ? result.reason
          : getDisplayTitle({ url: result.links[0].url, personalTitle: null, originalTitle: null });
      expect(outcome).toBeTruthy();
    }),
    { seed: 1, numRuns: 1000 }
  );
});
