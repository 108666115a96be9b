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
  ['a lower-case dotted name', 'Set user.name first https://example.com/dal'],
  ['a missing space after a full stop', 'Mix well.It works https://example.com/dal'],
  ['a product name on its own line', 'Socket.IO\nhttps://example.com/dal'],
  ['italics', '_https://example.com/dal_'],
  ['spoiler marks', '||https://example.com/dal||'],
  ['single curly quotes', '‘https://example.com/dal’'],
  ['an em dash', 'https://example.com/dal—so good'],
  ['a star', 'https://example.com/dal⭐'],
  ['a file name', 'see main.py https://example.com/dal'],
])('extracts a link with %s', (_form, text) => {
  expect(extractUrls(text)).toEqual(['https://example.com/dal']);
});

test.each([
  'https://en.wikipedia.org/wiki/Plane_(tool)',
  'https://uk.wikipedia.org/wiki/Борщ',
  'https://uk.wikipedia.org/wiki/М’ясо',
  'https://youtu.be/abcdefghij_',
  'https://example.com/go?to=https://example.org/a',
  'https://example.com/go?q=to%3Dhttps://example.org/a',
  'https://web.archive.org/web/2020/https://example.com/a',
  'https://open.spotify.com/track/abc?context=spotify:album:def',
])('keeps %s whole', url => {
  expect(extractUrls(`Read ${url} later`)).toEqual([url]);
});

test.each([
  ['a comma', 'https://example.com/a,https://example.com/b'],
  ['nothing', 'https://example.com/ahttps://example.com/b'],
  ['Markdown', '[https://example.com/a](https://example.com/b)'],
])('separates links joined by %s', (_separator, text) => {
  expect(extractUrls(text)).toEqual(['https://example.com/a', 'https://example.com/b']);
});

test('extracts a bare domain that is on a line of its own', () => {
  expect(extractUrls('example.org\nhttps://example.com/a')).toEqual([
    'https://example.org',
    'https://example.com/a',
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
