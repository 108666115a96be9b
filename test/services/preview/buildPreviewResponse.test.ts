import { buildPreviewResponse } from '@/services/preview/request/buildPreviewResponse';

function getResolvedUrl(requestUrl: string, url: string) {
  return buildPreviewResponse(requestUrl, { url, status: 200, html: '<title>Rye</title>' })
    .resolvedUrl;
}

test.each([
  ['https://short.example/rye-loaf', 'https://example.com/recipes/1'],
  ['https://short.example/d/3AbCdE', 'https://example.com/rye'],
  ['https://example.com/?p=1', 'https://example.com/rye'],
  ['https://example.com/2019/rye.html', 'https://example.org/recipes/rye'],
  ['https://vm.tiktok.com/ZM1', 'https://www.tiktok.com/@mia/video/1'],
  ['https://facebook.com/share/p/AbC', 'https://facebook.com/story.php?story_fbid=1'],
])('resolves %s to %s', (requestUrl, finalUrl) => {
  expect(getResolvedUrl(requestUrl, finalUrl)).toBe(finalUrl);
});

test.each([
  ['https://example.com/rye-loaf', 'https://example.com/recipes'],
  ['https://example.com/2019/rye', 'https://example.org/blog'],
  ['https://example.com/lessons/1', 'https://example.com/pricing'],
  ['https://example.com/course/1/lesson/1', 'https://example.com/course/1'],
  ['https://vm.tiktok.com/ZM1', 'https://www.tiktok.com/foryou'],
  ['https://short.example/3AbCdE', 'https://example.com/'],
  ['https://short.example/3AbCdE', 'https://apps.apple.com/app/id1'],
])('does not resolve %s to %s, which unrelated links share', (requestUrl, finalUrl) => {
  expect(getResolvedUrl(requestUrl, finalUrl)).toBeNull();
});
