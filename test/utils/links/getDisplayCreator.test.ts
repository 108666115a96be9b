import { getDisplayCreator } from '@/utils/links/getDisplayCreator';

test('prefers the stored creator', () => {
  expect(getDisplayCreator({ url: 'https://x.com/mia', creator: 'Mia Bakes' })).toBe('Mia Bakes');
});

test.each([
  ['https://www.tiktok.com/@cook/video/123', '@cook'],
  ['https://social.example/@cook/123', '@cook'],
  ['https://www.reddit.com/r/DIY/comments/abc/shelf/', 'r/DIY'],
  ['https://www.instagram.com/share/reel/abc', 'instagram.com'],
  ['https://www.example.com/a', 'example.com'],
])('derives from %s the creator %s', (url, expectedCreator) => {
  expect(getDisplayCreator({ url, creator: null })).toBe(expectedCreator);
});
