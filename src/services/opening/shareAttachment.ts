import { getAttachmentUri } from '@/services/attachments/attachmentPaths';
import { resolveFileType } from '@/services/attachments/fileTypes';
import type { Services } from '@/services/Services';
import { buildOutputUri } from '@/services/transfer/buildOutputUri';
import type { Attachment } from '@/types/saveChildren';

/** Shares a copy under the attachment's own name, because the stored file has a generated one. */
export async function shareAttachment(services: Services, attachment: Attachment): Promise<void> {
  const { fileSystem, shareMenu } = services;
  const { name, mime, localPath } = attachment;
  const { extension } = resolveFileType(localPath, mime);
  const suffix = `.${extension}`;
  const baseName = name.toLowerCase().endsWith(suffix) ? name.slice(0, -suffix.length) : name;
  const copyUri = buildOutputUri(services, baseName, extension);

  await fileSystem.copyFile(getAttachmentUri(fileSystem, localPath), copyUri);
  await shareMenu.shareFile(copyUri, mime);
}
