import { extractUrls } from '@/utils/links/extractUrls';

test.each([
  ['a title before it', 'Best dal – https://example.com/dal'],
  ['a full stop', 'Try https://example.com/dal.'],
  ['parentheses', 'Dinner (https://example.com/dal)'],
  ['Markdown', '**[Dal](https://example.com/dal)**'],
  ['guillemets', '«https://example.com/dal»'],
  ['curly quotes', '“https://example.com/dal”'],
  ['angle brackets', '<https://example.com/dal>'],
  ['an emoji', 'https://example.com/dal😋'],
  ['a zero-width space', 'https://example.com/dal\u200b'],
  ['Japanese text', '夕食https://example.com/dal。どうぞ'],
  ['no scheme', 'example.com/dal'],
  ['an upper-case scheme', 'HTTPS://example.com/dal'],
  ['a product name', 'Socket.IO basics https://example.com/dal'],
  ['a file name', 'see main.py https://example.com/dal'],
])('extracts a link with %s', (_form, text) => {
  expect(extractUrls(text)).toEqual(['https://example.com/dal']);
});

test.each([
  'https://en.wikipedia.org/wiki/Plane_(tool)',
  'https://uk.wikipedia.org/wiki/Борщ',
  'https://youtu.be/abcdefghij_',
  'https://web.archive.org/web/2020/https://example.com/a',
  'https://open.spotify.com/track/abc?context=spotify:album:def',
])('keeps %s whole', url => {
  expect(extractUrls(`Read ${url} later`)).toEqual([url]);
});

test('separates links joined by a comma', () => {
  expect(extractUrls('https://example.com/a,https://example.com/b')).toEqual([
    'https://example.com/a',
    'https://example.com/b',
  ]);
});

test('converts a Spotify URI and keeps the order of the text', () => {
  expect(extractUrls('spotify:episode:abc123 https://example.com/a')).toEqual([
    'https://open.spotify.com/episode/abc123',
    'https://example.com/a',
  ]);
});

test.each([
  'javascript:void(0)',
  'file:///notes.pdf',
  'ftp://example.com/a',
  'mia@example.com',
  'Use 0.5 g',
])('finds no link in "%s"', text => {
  expect(extractUrls(text)).toEqual([]);
});
