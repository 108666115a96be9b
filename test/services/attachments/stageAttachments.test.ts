import { MAX_ATTACHMENT_BYTES } from '@/constants/limits';
import { stageAttachments } from '@/services/attachments/stageAttachments';
import { createTestDevice } from '@test/support/createTestDevice';
import { writePickedFile } from '@test/support/writePickedFile';

test.each([
  ['Hands.jpeg', null, 'image', 'image/jpeg'],
  ['1000012345', 'image/png', 'image', 'image/png'],
  ['Layers.psd', 'image/vnd.adobe.photoshop', 'file', 'image/vnd.adobe.photoshop'],
  ['Tab.pdf', 'application/octet-stream', 'file', 'application/pdf'],
  ['Solo.gp5', null, 'file', 'application/octet-stream'],
])('classifies %s (%s) as %s', async (name, mime, expectedKind, expectedMime) => {
  const device = await createTestDevice();
  const file = { ...writePickedFile(device, name), mime };

  const { attachments } = await stageAttachments(device, 'save-1', [file]);

  expect(attachments).toMatchObject([{ name, kind: expectedKind, mime: expectedMime }]);
});

test('accepts a file of exactly MAX_ATTACHMENT_BYTES', async () => {
  const device = await createTestDevice();
  const file = writePickedFile(device, 'Class.mp4', MAX_ATTACHMENT_BYTES);

  const { attachments } = await stageAttachments(device, 'save-1', [file]);

  expect(attachments).toMatchObject([{ bytes: MAX_ATTACHMENT_BYTES }]);
});

test.each([MAX_ATTACHMENT_BYTES + 1, 0, null])(
  'rejects an oversized file with reported size %s before copying it',
  async bytes => {
    const device = await createTestDevice();
    const file = { ...writePickedFile(device, 'Class.mp4', MAX_ATTACHMENT_BYTES + 1), bytes };
    const copyFile = jest.spyOn(device.fileSystem, 'copyFile');

    const { rejectedFiles } = await stageAttachments(device, 'save-1', [file]);

    expect(rejectedFiles).toEqual([{ name: 'Class.mp4', reason: 'tooLarge' }]);
    expect(copyFile).not.toHaveBeenCalled();
  }
);

test('rejects and deletes a copy that is oversized despite its reported size', async () => {
  const device = await createTestDevice();
  const file = { ...writePickedFile(device, 'Class.mp4', MAX_ATTACHMENT_BYTES + 1), bytes: 10 };

  const { rejectedFiles } = await stageAttachments(device, 'save-1', [file]);

  expect(rejectedFiles).toEqual([{ name: 'Class.mp4', reason: 'tooLarge' }]);
  expect(device.fileSystem.listFileUris(device.fileSystem.cacheDirectory)).toEqual([]);
});

test('records the size of the copy, not the reported size', async () => {
  const device = await createTestDevice();
  const file = { ...writePickedFile(device, 'Tab.pdf', 300), bytes: 0 };

  const { attachments } = await stageAttachments(device, 'save-1', [file]);

  expect(attachments).toMatchObject([{ bytes: 300 }]);
});

test('a failed copy rejects that file and keeps the others', async () => {
  const device = await createTestDevice();
  const files = [writePickedFile(device, 'Scan.pdf', 500), writePickedFile(device, 'Tab.pdf')];
  device.fileSystem.freeBytes = 100;

  expect(await stageAttachments(device, 'save-1', files)).toMatchObject({
    attachments: [{ name: 'Tab.pdf' }],
    rejectedFiles: [{ name: 'Scan.pdf', reason: 'copyFailed' }],
  });
});
