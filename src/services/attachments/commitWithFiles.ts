import { PENDING_OPERATION_DIRECTORY } from '@/constants/directories';
import type { Services } from '@/services/Services';
import type { FileSystem } from '@/types/files';
import type { SqlExecutor } from '@/types/sql';

import { getAttachmentUri } from './attachmentPaths';

export interface NewAttachmentFile {
  /** A path that no attachment uses yet. */
  localPath: string;
  writeFile: (destinationUri: string) => Promise<void>;
}

async function deleteFilesThenMarker(
  fileSystem: FileSystem,
  localPaths: readonly string[],
  markerUri: string
): Promise<void> {
  for (const localPath of localPaths) {
    await fileSystem.deleteFile(getAttachmentUri(fileSystem, localPath));
  }
  await fileSystem.deleteFile(markerUri);
}

/**
 * Changes rows and attachment files in the crash-safe order: write files, commit once, unlink last.
 * `writeRows` returns the paths that no row refers to any more. A marker file exists until the
 * end, so that the next launch removes whatever an interrupted operation left behind.
 */
export async function commitWithFiles(
  { database, fileSystem, generateId }: Services,
  newFiles: readonly NewAttachmentFile[],
  writeRows: (transaction: SqlExecutor) => Promise<string[]>
): Promise<void> {
  const markerUri = `${fileSystem.documentDirectory}/${PENDING_OPERATION_DIRECTORY}/${generateId()}`;
  await fileSystem.writeText(markerUri, '');

  let unreferencedPaths = newFiles.map(file => file.localPath);
  try {
    for (const file of newFiles) {
      await file.writeFile(getAttachmentUri(fileSystem, file.localPath));
    }
    unreferencedPaths = await database.runInTransaction(writeRows);
  } finally {
    // A failed unlink does not change the outcome: the marker stays, and the next launch retries.
    await Promise.allSettled([deleteFilesThenMarker(fileSystem, unreferencedPaths, markerUri)]);
  }
}
