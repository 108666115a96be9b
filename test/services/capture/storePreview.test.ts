import { storePreview } from '@/services/capture/storePreview';
import { createTestDevice } from '@test/support/createTestDevice';
import { buildPreviewResponse } from '@test/support/previewResponses';
import { insertTestSave, listStoredSaves } from '@test/support/testRows';

const SHORT_URL = 'https://short.example/3AbCdE';
const TIMED_URL = 'https://youtu.be/aB3dE_f-9Xk?t=95';
const RESPONSE = buildPreviewResponse({ title: 'Travis picking' }, TIMED_URL);

async function listMomentsAfterPreview(fields: Parameters<typeof insertTestSave>[1]) {
  const device = await createTestDevice();
  const { id } = await insertTestSave(device, { url: SHORT_URL, ...fields });
  await storePreview(device, id, RESPONSE, 'Shared moment');
  const [save] = await listStoredSaves(device);
  return save!.moments;
}

test('the time in the URL that a short link resolves to becomes a moment', async () => {
  expect(await listMomentsAfterPreview({})).toMatchObject([
    { seconds: 95, label: 'Shared moment', fromLink: true },
  ]);
});

test('no moment is added at a second that has one', async () => {
  const moments = [{ seconds: 95, label: 'Solo' }];

  expect(await listMomentsAfterPreview({ moments })).toMatchObject(moments);
});

test.each([
  ['a link that was resolved earlier', { resolvedNormalizedUrl: TIMED_URL }],
  ['a link with its own time', { url: TIMED_URL }],
])('the removed moment of %s is not restored', async (_, fields) => {
  expect(await listMomentsAfterPreview(fields)).toEqual([]);
});

test('a save that was deleted during the request stays deleted', async () => {
  const device = await createTestDevice();

  await storePreview(device, 'deleted', RESPONSE, 'Shared moment');

  expect(await listStoredSaves(device)).toEqual([]);
});
