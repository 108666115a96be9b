import fc from 'fast-check';

import { parseLink } from '@/utils/links/parseLink';

const getKey = (url: string) => parseLink(url).normalizedUrl;

test.each([
  ['https://example.com/a', 'http://www.EXAMPLE.com:80/a/'],
  ['https://example.com/a?x=1&y=2', 'https://example.com/a?y=2&x=1'],
  ['https://example.com/a', 'https://example.com/a#step-2'],
  ['https://example.com/a', 'https://example.com/a#:~:text=fold'],
  ['https://example.com/~б', 'https://example.com/%7e%d0%b1'],
  ['https://bücher.example/a', 'https://xn--bcher-kva.example/a'],
  ['https://youtu.be/abc?t=9', 'https://m.youtube.com/shorts/abc'],
  ['https://www.youtube.com/watch?v=abc&list=L', 'https://www.youtube-nocookie.com/embed/abc'],
  ['https://instagram.com/reel/abc', 'https://www.instagram.com/mia/p/abc/'],
  ['https://redd.it/abc', 'https://old.reddit.com/r/DIY/comments/abc/shelf/'],
  ['https://mobile.twitter.com/mia/status/1/photo/1', 'https://x.com/i/web/status/1'],
  ['https://vimeo.com/1#t=30', 'https://player.vimeo.com/video/1'],
  [
    'https://podcasts.apple.com/us/podcast/a/id1?i=2',
    'https://podcasts.apple.com/de/podcast/id1?i=2',
  ],
  ['https://stackoverflow.com/q/1/99', 'https://stackoverflow.com/questions/1/undo-a-commit'],
  ['https://open.substack.com/pub/mia/p/rye?r=1', 'https://mia.substack.com/p/rye'],
  ['https://example.com/@mia?q=rye+loaf', 'https://example.com/%40mia?q=rye%20loaf'],
  ['https://l.instagram.com/?u=https%3A%2F%2Fexample.com%2Fa&e=1', 'https://example.com/a'],
  ['https://www.google.com/url?q=&url=https://example.com/a', 'https://example.com/a'],
  ['https://music.youtube.com/playlist?list=L', 'https://youtube.com/playlist?list=L&playnext=1'],
  ['https://facebook.com/mia/videos/rye/1', 'https://facebook.com/reel/1'],
  ['https://vimeo.com/channels/picks/1', 'https://vimeo.com/1'],
  ['https://diy.stackexchange.com/q/1/99', 'https://diy.stackexchange.com/questions/1/shelf'],
])('%s duplicates %s', (firstUrl, secondUrl) => {
  expect(getKey(firstUrl)).toBe(getKey(secondUrl));
});

test.each([
  ['https://example.com/a', 'https://example.com/A'],
  ['https://example.com:8080/a', 'https://example.com/a'],
  ['https://example.com/topic?t=123', 'https://example.com/topic?t=124'],
  ['https://example.com/route?via=a&via=b', 'https://example.com/route?via=b&via=a'],
  ['https://example.com/?q=%C1', 'https://example.com/?q=%C2'],
  ['https://example.com/app#/1', 'https://example.com/app#/2'],
  ['https://example.com/#scales', 'https://example.com/#chords'],
  ['https://youtube.com/embed/videoseries?list=A', 'https://youtube.com/embed/videoseries?list=B'],
  ['https://instagram.com/reels/audio/1', 'https://instagram.com/reels/audio/2'],
  [
    'https://reddit.com/r/DIY/comments/abc/shelf',
    'https://reddit.com/r/DIY/comments/abc/shelf/def',
  ],
  [
    'https://podcasts.apple.com/us/podcast/a/id1',
    'https://podcasts.apple.com/us/podcast/a/id1?i=2',
  ],
  [
    'https://stackoverflow.com/questions/tagged/git',
    'https://stackoverflow.com/questions/tagged/css',
  ],
  ['https://en.wikipedia.org/wiki/Gift', 'https://de.wikipedia.org/wiki/Gift'],
  ['https://example.com/editor#c291bmQoImJk', 'https://example.com/editor#c291bmQoImho'],
  ['https://example.com/course/index.html#scales', 'https://example.com/course/index.html#chords'],
  ['https://google.com/search?q=https://example.com/a', 'https://example.com/a'],
  ['https://stackoverflow.com/questions/linked/1', 'https://stackoverflow.com/questions/linked/2'],
  ['https://diy.stackexchange.com/q/1', 'https://cooking.stackexchange.com/q/1'],
])('%s differs from %s', (firstUrl, secondUrl) => {
  expect(getKey(firstUrl)).not.toBe(getKey(secondUrl));
});

test('a tracking parameter never changes the key', () => {
  const urls = fc.oneof(
    fc.webUrl({ withQueryParameters: true }),
    fc.constantFrom('https://youtu.be/abc', 'https://vimeo.com/1', 'https://x.com/mia')
  );
  const names = fc.constantFrom(
    'utm_source',
    'UTM_Medium',
    'si',
    'igsh',
    'igshid',
    'fbclid',
    'gclid'
  );

  fc.assert(
    fc.property(urls, names, fc.string(), (url, name, value) => {
      const trackedUrl = `${url}${url.includes('?') ? '&' : '?'}${name}=${encodeURIComponent(value)}`;
      expect(getKey(trackedUrl)).toBe(getKey(url));
    }),
    { seed: 1, numRuns: 300 }
  );
});
