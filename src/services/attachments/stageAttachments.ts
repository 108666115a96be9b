import { STAGING_DIRECTORY } from '@/constants/directories';
import { MAX_ATTACHMENT_BYTES } from '@/constants/limits';
import type { Services } from '@/services/Services';
import type { FileSystem, PickedFile } from '@/types/files';
import type { Attachment } from '@/types/saveChildren';

import { buildAttachmentPath } from './attachmentPaths';
import { resolveFileType } from './fileTypes';

export interface DraftAttachment extends Attachment {
  /** The location of a file that is picked but not yet stored at `localPath`. */
  stagedUri?: string;
}

type RejectionReason = 'tooLarge' | 'copyFailed';

export interface RejectedFile {
  name: string;
  reason: RejectionReason;
}

interface StagingResult {
  attachments: DraftAttachment[];
  rejectedFiles: RejectedFile[];
}

function getStagingDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/${STAGING_DIRECTORY}/edit`;
}

async function stageFile(
  { fileSystem, generateId }: Services,
  saveId: string,
  { uri, name, ...reported }: PickedFile
): Promise<DraftAttachment | RejectedFile> {
  const expectedBytes = reported.bytes || (await fileSystem.getFileSize(uri)) || 0;
  if (expectedBytes > MAX_ATTACHMENT_BYTES) return { name, reason: 'tooLarge' };

  const id = generateId();
  const localPath = buildAttachmentPath(id, name, reported.mime);
  const stagedUri = `${getStagingDirectory(fileSystem)}/${localPath}`;
  await fileSystem.copyFile(uri, stagedUri);

  // A content provider can report a missing or wrong size, so only the copy's size is reliable.
  const bytes = await fileSystem.getFileSize(stagedUri);
  if (bytes === null) return { name, reason: 'copyFailed' };
  if (bytes > MAX_ATTACHMENT_BYTES) {
    await fileSystem.deleteFile(stagedUri);
    return { name, reason: 'tooLarge' };
  }

  const { kind, mime } = resolveFileType(name, reported.mime);
  return { id, saveId, kind, localPath, mime, bytes, name, stagedUri };
}

/** Copies `files` to the cache until the edit is stored. A rejected file does not stop the rest. */
export async function stageAttachments(
  services: Services,
  saveId: string,
  files: readonly PickedFile[]
): Promise<StagingResult> {
  const result: StagingResult = { attachments: [], rejectedFiles: [] };
  for (const file of files) {
    const outcome = await stageFile(services, saveId, file).catch((): RejectedFile => ({
      name: file.name,
      reason: 'copyFailed',
    }));
    if ('reason' in outcome) result.rejectedFiles.push(outcome);
    else result.attachments.push(outcome);
  }
  return result;
}

export function deleteStagedAttachments({ fileSystem }: Services): Promise<void> {
  return fileSystem.deleteDirectory(getStagingDirectory(fileSystem));
}
