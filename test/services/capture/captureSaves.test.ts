import { captureSave } from '@/services/capture/captureSaves';
import { createTestDevice } from '@test/support/createTestDevice';
import { buildTestSave, listStoredSaves } from '@test/support/testRows';

test.each([
  [false, 1],
  [true, 2],
])(
  'two concurrent captures of one link with isDuplicateAllowed %p store %i',
  async (isDuplicateAllowed, expectedSaveCount) => {
    const device = await createTestDevice();
    const captureLink = () =>
      captureSave(device, {
        save: buildTestSave({ url: 'https://example.com/dal' }),
        isDuplicateAllowed,
      });

    await Promise.all([captureLink(), captureLink()]);

    expect(await listStoredSaves(device)).toHaveLength(expectedSaveCount);
  }
);
