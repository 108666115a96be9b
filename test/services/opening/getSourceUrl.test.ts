import { getSourceUrl } from '@/services/opening/getSourceUrl';
import { createTestDevice } from '@test/support/createTestDevice';
import { insertTestSave } from '@test/support/testRows';

const VIDEO_URL = 'https://youtu.be/aB3dE_f-9Xk';
const EPISODE_URL = 'https://open.spotify.com/episode/5kTq8LmZr2Vx7NcYw0eBd1';

test.each([
  [`${VIDEO_URL}?t=95`, 'chorus', `${VIDEO_URL}?t=120s`],
  [EPISODE_URL, 'chorus', `${EPISODE_URL}?t=120`],
  ['https://example.com/talk', 'chorus', 'https://example.com/talk'],
  [`${VIDEO_URL}?t=95`, null, `${VIDEO_URL}?t=95`],
  [VIDEO_URL, 'deleted', VIDEO_URL],
])('%s with momentId %s opens as %s', async (url, momentId, expectedUrl) => {
  const device = await createTestDevice();
  const save = await insertTestSave(device, { url, moments: [{ id: 'chorus', seconds: 120 }] });

  expect(await getSourceUrl(device, { saveId: save.id, momentId })).toBe(expectedUrl);
});

test('an unknown saveId is rejected', async () => {
  const device = await createTestDevice();

  await expect(getSourceUrl(device, { saveId: 'unknown', momentId: null })).rejects.toThrow(
    'No save exists with saveId unknown'
  );
});
