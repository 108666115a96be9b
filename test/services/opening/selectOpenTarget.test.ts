import { selectOpenTarget } from '@/services/opening/selectOpenTarget';
import { createTestDevice } from '@test/support/createTestDevice';

test.each([
  ['https://youtu.be/aB3dE_f-9Xk', 'system'],
  ['https://open.spotify.com/episode/5kTq8LmZr2Vx7NcYw0eBd1', 'inAppBrowser'],
  ['https://example.com/guide', 'inAppBrowser'],
  ['http://example.com/guide', 'system'],
  ['https://example.com/tab.pdf', 'system'],
])('with only YouTube installed, the target of %s is %s', async (url, expectedTarget) => {
  const device = await createTestDevice();
  device.linkOpener.installedSchemes = ['vnd.youtube'];

  expect(await selectOpenTarget(device, url)).toBe(expectedTarget);
});
