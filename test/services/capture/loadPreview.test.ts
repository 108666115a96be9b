import { loadPreview } from '@/services/capture/loadPreview';
import { createTestDevice } from '@test/support/createTestDevice';
import { createDeferredResponse } from '@test/support/previewResponses';

const PAGE_URL = 'https://example.com/dal';

afterEach(() => jest.useRealTimers());

test('a fetcher that never settles gives no preview after 6 seconds', async () => {
  const device = await createTestDevice();
  device.previewFetcher.setResponse(PAGE_URL, createDeferredResponse().promise);
  jest.useFakeTimers();

  const result = loadPreview(device, PAGE_URL);
  await jest.advanceTimersByTimeAsync(6_000);

  expect(await result).toMatchObject({ preview: null });
});

test('a fetcher that rejects gives no preview', async () => {
  expect(await loadPreview(await createTestDevice(), PAGE_URL)).toMatchObject({ preview: null });
});

test('no request is made offline', async () => {
  const device = await createTestDevice();
  device.network.isConnected = false;

  await loadPreview(device, PAGE_URL);

  expect(device.previewFetcher.requestedUrls).toEqual([]);
});
