import { basename } from 'node:path';

import { shareAttachment } from '@/services/opening/shareAttachment';
import { createTestDevice } from '@test/support/createTestDevice';
import { insertTestSave } from '@test/support/testRows';

async function sharePdf(name: string) {
  const device = await createTestDevice();
  const save = await insertTestSave(device, {
    attachments: [{ name, localPath: 'attachments/3f2a.pdf', mime: 'application/pdf', bytes: 64 }],
  });
  await shareAttachment(device, save.attachments[0]);
  return { device, sharedUri: device.shareMenu.sharedFiles[0].uri };
}

test.each([
  ['Freight Train.pdf', 'Freight Train.pdf'],
  ['TAB.PDF', 'TAB.pdf'],
  ['Lesson 1.2', 'Lesson 1.2.pdf'],
  ['../../vault.pdf', 'vault.pdf'],
])('the attachment "%s" is shared as "%s"', async (name, expectedFileName) => {
  const { sharedUri } = await sharePdf(name);

  expect(decodeURIComponent(basename(sharedUri))).toBe(expectedFileName);
});

test('the shared file is a copy, and the stored file remains', async () => {
  const { device, sharedUri } = await sharePdf('Tab.pdf');

  const { fileSystem } = device;
  expect(await fileSystem.getFileSize(sharedUri)).toBe(64);
  expect(await fileSystem.getFileSize(`${fileSystem.documentDirectory}/attachments/3f2a.pdf`)).toBe(
    64
  );
});
