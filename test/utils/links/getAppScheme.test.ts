import { getAppScheme } from '@/utils/links/getAppScheme';

test.each([
  ['https://youtu.be/a', 'vnd.youtube'],
  ['https://instagram.com/p/a', 'instagram'],
  ['https://vm.tiktok.com/a', 'snssdk1233'],
  ['https://redd.it/a', 'reddit'],
  ['https://spotify.link/a', 'spotify'],
  ['https://x.com/a', 'twitter'],
  ['https://vimeo.com/1', 'vimeo'],
  ['https://podcasts.apple.com/podcast/id1', 'podcasts'],
  ['https://soundcloud.com/a/b', 'soundcloud'],
  ['https://twitch.tv/a', 'twitch'],
  ['https://pin.it/a', 'pinterest'],
  ['https://fb.watch/a', 'fb'],
  ['https://medium.com/a', null],
  ['https://example.com', null],
])('gives %s the scheme %p', (url, expectedScheme) => {
  expect(getAppScheme(url)).toBe(expectedScheme);
});
