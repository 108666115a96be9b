import { getDisplayTitle } from '@/utils/links/getDisplayTitle';

test('prefers the personal title', () => {
  expect(
    getDisplayTitle({ url: 'https://example.com', personalTitle: 'Mine', originalTitle: 'Theirs' })
  ).toBe('Mine');
});

test('uses the original title when the personal title is blank', () => {
  expect(
    getDisplayTitle({ url: 'https://example.com', personalTitle: ' ', originalTitle: 'Theirs' })
  ).toBe('Theirs');
});

test.each([
  ['https://www.tiktok.com/@cook/video/123', 'TikTok · @cook'],
  ['https://x.com/mia_bakes/status/1', 'X · @mia_bakes'],
  ['https://www.reddit.com/r/Breadit/s/abc', 'Reddit · r/Breadit'],
  ['https://www.reddit.com/r/Breadit/comments/abc/comment/def/', 'Reddit · r/Breadit'],
  ['https://www.reddit.com/r/Breadit/comments/abc/first_loaf/', 'First loaf'],
  ['https://example.com/2024/hand-cut-dovetails.html', 'Hand cut dovetails'],
  ['https://example.com/hand-cut-dovetails/123456/', 'Hand cut dovetails'],
  ['https://medium.com/@ana/css-grids-3f2a9c1b7d4e', 'Css grids'],
  ['https://uk.wikipedia.org/wiki/%D0%91%D0%BE%D1%80%D1%89', 'Борщ'],
  ['https://example.com/files/Bench%20plans.pdf', 'Bench plans.pdf'],
  ['https://www.youtube.com/watch?v=abc', 'youtube.com'],
  ['https://youtu.be/abc-defg_hi', 'youtu.be'],
  ['https://bit.ly/3AbCdE', 'bit.ly'],
  ['https://forum.example.com/viewtopic.php?t=1', 'forum.example.com'],
  ['https://example.com/%C1%EE', 'example.com'],
  ['https://www.xn--bcher-kva.example/', 'bücher.example'],
])('derives from %s the title "%s"', (url, expectedTitle) => {
  expect(getDisplayTitle({ url, personalTitle: null, originalTitle: null })).toBe(expectedTitle);
});
