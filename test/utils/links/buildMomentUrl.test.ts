import { buildMomentUrl } from '@/utils/links/buildMomentUrl';
import { parseLink } from '@/utils/links/parseLink';

test.each([
  ['https://www.youtube.com/watch?v=abc', 'https://www.youtube.com/watch?v=abc&t=120s'],
  [
    'https://www.youtube.com/watch?t=9&v=abc&list=L#t=5',
    'https://www.youtube.com/watch?v=abc&list=L&t=120s',
  ],
  ['https://youtu.be/abc?t=95', 'https://youtu.be/abc?t=120s'],
  ['https://youtube.com/shorts/abc', 'https://www.youtube.com/watch?v=abc&t=120s'],
  ['https://www.youtube.com/embed/abc?start=9', 'https://www.youtube.com/watch?v=abc&t=120s'],
  ['https://open.spotify.com/episode/abc#t=1:30', 'https://open.spotify.com/episode/abc?t=120'],
  ['https://www.youtube.com/playlist?list=L', null],
  ['https://open.spotify.com/show/abc', null],
  ['https://www.instagram.com/reel/abc', null],
  ['https://example.com/a', null],
  ['https://google.com/url?q=https://youtu.be/abc', 'https://youtu.be/abc?t=120s'],
])('opens %s at 2:00 with %p', (url, expectedUrl) => {
  expect(buildMomentUrl({ url, resolvedNormalizedUrl: null }, 120)).toBe(expectedUrl);
});

test('opens a short link through the item that it resolved to', () => {
  const resolvedNormalizedUrl = parseLink(
    'https://open.spotify.com/intl-de/episode/abc?si=1'
  ).normalizedUrl;

  expect(buildMomentUrl({ url: 'https://spotify.link/x', resolvedNormalizedUrl }, 120)).toBe(
    'https://open.spotify.com/episode/abc?t=120'
  );
});
