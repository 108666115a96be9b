import fc from 'fast-check';

import { buildAttachmentPath } from '@/services/attachments/attachmentPaths';
import { attachmentSchema } from '@/types/saveChildren';

test.each([
  ['Tab.PDF', 'application/pdf', 'attachments/a1.pdf'],
  ['IMG_1.HEIC', 'image/jpeg', 'attachments/a1.jpg'],
  ['1000012345', 'image/png', 'attachments/a1.png'],
  ['Solo.v2.GP5', null, 'attachments/a1.gp5'],
  ['README', null, 'attachments/a1.bin'],
  ['notes./../../vault', 'text/plain', 'attachments/a1.bin'],
])('builds the path of %s (%s)', (fileName, mime, expectedPath) => {
  expect(buildAttachmentPath('a1', fileName, mime)).toBe(expectedPath);
});

test('every file name and MIME type gives a path that attachmentSchema accepts', () => {
  const property = fc.property(fc.string(), fc.option(fc.string()), (suffix, mime) => {
    const localPath = buildAttachmentPath('a1', `file.${suffix}`, mime);

    expect(attachmentSchema.shape.localPath.safeParse(localPath).success).toBe(true);
  });

  fc.assert(property, { seed: 1 });
});
