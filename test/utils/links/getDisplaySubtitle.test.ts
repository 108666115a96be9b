import { getDisplaySubtitle } from '@/utils/links/getDisplaySubtitle';
import { buildTestSave } from '@test/support/testRows';

const REEL_URL = 'https://www.instagram.com/reel/C9xTm4PoLqA/';

test.each([
  [{}, 'instagram.com/reel/C9xTm4PoLqA/'],
  [{ personalTitle: 'Onions' }, 'instagram.com'],
  [{ creator: '@slowpan' }, '@slowpan'],
])('the subtitle of a reel with %j is %s', (fields, expectedSubtitle) => {
  expect(getDisplaySubtitle(buildTestSave({ url: REEL_URL, ...fields }))).toBe(expectedSubtitle);
});
