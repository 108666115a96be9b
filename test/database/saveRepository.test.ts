import { findDuplicateSave } from '@/database/saveRepository';
import { createTestDevice } from '@test/support/createTestDevice';
import { buildTestSave, insertTestSave } from '@test/support/testRows';

const DAL_URL = 'https://example.com/dal';
const SHORT_LINK = { url: 'https://short.example/3AbCdE', resolvedNormalizedUrl: DAL_URL };

test.each([
  ['stored save', SHORT_LINK, { url: DAL_URL }],
  ['new link', { url: DAL_URL }, SHORT_LINK],
])('findDuplicateSave matches the resolved key of the %s', async (_, storedFields, newFields) => {
  const device = await createTestDevice();
  const { id } = await insertTestSave(device, storedFields);

  expect(await findDuplicateSave(device.database, buildTestSave(newFields))).toMatchObject({ id });
});

test('findDuplicateSave ignores excludedSaveId', async () => {
  const device = await createTestDevice();
  const save = await insertTestSave(device);

  expect(await findDuplicateSave(device.database, save, save.id)).toBeNull();
});
