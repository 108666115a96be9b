import { createTestDevice, TEST_START_TIME } from './createTestDevice';

/** A device whose clock is 15 days past the first save, with no purchase. */
export async function createLockedDevice() {
  const device = await createTestDevice({ firstSaveAt: TEST_START_TIME });
  device.clock.offsetDays = 15;
  return device;
}
