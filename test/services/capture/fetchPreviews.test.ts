import { fetchPreviews } from '@/services/capture/fetchPreviews';
import { createTestDevice } from '@test/support/createTestDevice';
import { buildPreviewResponse } from '@test/support/previewResponses';
import { insertTestSave, listStoredSaves } from '@test/support/testRows';

async function cancelAfterFirstPreview(saveCount) {
  const device = await createTestDevice();
  const saves = await Promise.all(Array.from({ length: saveCount }, () => insertTestSave(device)));
  for (const { url } of saves) {
    device.previewFetcher.setResponse(url, buildPreviewResponse({ title: 'Found' }));
  }
  const result = fetchPreviews(device, saves, 'Shared moment', async ({ completedCount }) => {
    if (completedCount > 0) throw new Error('Cancelled');
  });
  await expect(result).rejects.toThrow('Cancelled');
  return device;
}

test('a cancellation keeps the previews that were found', async () => {
  const device = await cancelAfterFirstPreview(1);

  expect(await listStoredSaves(device)).toMatchObject([{ originalTitle: 'Found' }]);
});

test('a cancellation drops the queued requests', async () => {
  const device = await cancelAfterFirstPreview(20);

  await new Promise(resolve => setTimeout(resolve));

  expect(device.previewFetcher.requestedUrls.length).toBeLessThanOrEqual(4);
});
