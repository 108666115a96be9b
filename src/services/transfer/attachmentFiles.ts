import { buildAttachmentPath, getAttachmentUri } from '@/services/attachments/attachmentPaths';
import type { NewAttachmentFile } from '@/services/attachments/commitWithFiles';
import type { Services } from '@/services/Services';
import type { Attachment } from '@/types/saveChildren';
import type { ReportProgress } from '@/types/task';

import type { ArchiveEntry } from './archive';

/** An attachment with an unused `localPath`, and the path that it had in its archive. */
interface RelocatedAttachment extends Attachment {
  entryPath: string;
}

/** Returns an entry for each of `attachments` whose file exists. */
export async function listAvailableFiles(
  { fileSystem }: Services,
  attachments: readonly Pick<Attachment, 'localPath'>[]
): Promise<ArchiveEntry[]> {
  const files: ArchiveEntry[] = [];
  for (const { localPath } of attachments) {
    const bytes = await fileSystem.getFileSize(getAttachmentUri(fileSystem, localPath));
    if (bytes !== null) files.push({ path: localPath, bytes });
  }
  return files;
}

/** A path from a file is never stored, because it could name an existing attachment's file. */
export function relocateAttachment(
  { generateId }: Services,
  attachment: Attachment
): RelocatedAttachment {
  const localPath = buildAttachmentPath(generateId(), attachment.localPath, attachment.mime);
  return { ...attachment, localPath, entryPath: attachment.localPath };
}

/** The extracted files are copied, not moved, so that a failed commit can be retried. */
export function buildAttachmentCopies(
  { fileSystem }: Services,
  attachments: readonly RelocatedAttachment[],
  stagingUri: string,
  reportProgress: ReportProgress
): NewAttachmentFile[] {
  const totalCount = attachments.length;
  return attachments.map(({ localPath, entryPath }, completedCount) => ({
    localPath,
    writeFile: async destinationUri => {
      await reportProgress({ stage: 'attachments', completedCount, totalCount });
      await fileSystem.copyFile(`${stagingUri}/${entryPath}`, destinationUri);
    },
  }));
}
