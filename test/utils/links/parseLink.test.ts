import { parseLink } from '@/utils/links/parseLink';

test.each([
  ['https://youtu.be/abc', 'youtube', 'video'],
  ['https://www.youtube.com/@mia', 'youtube', 'web'],
  ['https://www.instagram.com/mia/reel/abc/', 'instagram', 'video'],
  ['https://www.instagram.com/p/abc/', 'instagram', 'post'],
  ['https://vm.tiktok.com/abc/', 'tiktok', 'video'],
  ['https://old.reddit.com/r/DIY/comments/abc/shelf/', 'reddit', 'post'],
  ['https://open.spotify.com/intl-fr/episode/abc', 'spotify', 'podcast'],
  ['https://spotify.link/abc', 'spotify', 'web'],
  ['https://www.twitch.tv/videos/1', 'web', 'video'],
  ['https://dai.ly/x1', 'web', 'video'],
  ['https://www.ted.com/talks/on_practice', 'web', 'video'],
  ['https://pca.st/episode/abc', 'web', 'podcast'],
  ['https://bsky.app/profile/mia.example/post/abc', 'web', 'post'],
  ['https://de.pinterest.com/pin/1/', 'web', 'post'],
  ['https://diy.stackexchange.com/questions/1/shelf', 'web', 'post'],
  ['https://dev.to/mia/grids-1a2b', 'web', 'article'],
  ['https://uk.m.wikipedia.org/wiki/Борщ', 'web', 'article'],
  ['https://youtube.com.example.net/watch?v=abc', 'web', 'web'],
  ['https://youtube.com@example.net/watch?v=abc', 'web', 'web'],
])('classifies %s as %s %s', (url, sourceKind, contentType) => {
  expect(parseLink(url)).toMatchObject({ sourceKind, contentType });
});

test.each([
  ['https://youtu.be/abc?t=95', 95],
  ['https://youtu.be/abc&t=30', 30],
  ['https://www.youtube.com/watch?v=abc?t=30', 30],
  ['https://www.youtube.com/watch?v=abc#t=1m30s', 90],
  ['https://www.youtube.com/embed/abc?start=90', 90],
  ['https://open.spotify.com/episode/abc#t=1:02:03', 3723],
  ['https://soundcloud.com/mia/scales#t=1%3A30', 90],
  ['https://pca.st/episode/abc?t=95.5,120', 95],
  ['https://overcast.fm/+abc/12:30', 750],
  ['https://youtu.be/abc?t=0', null],
  ['https://youtu.be/abc?t=soon', null],
  ['https://x.com/mia/status/1?t=30', null],
  ['https://forum.example.com/viewtopic.php?t=123', null],
])('reads the start of %s as %p', (url, expectedSeconds) => {
  expect(parseLink(url).startSeconds).toBe(expectedSeconds);
});

test('keeps url as it was shared', () => {
  expect(parseLink('http://www.Example.com/a/?utm_source=x').url).toBe(
    'http://www.Example.com/a/?utm_source=x'
  );
});

test('throws for a scheme other than http(s)', () => {
  expect(() => parseLink('javascript:void(0)')).toThrow('url must be an http(s) URL');
});
