import { ATTACHMENT_DIRECTORY, PENDING_OPERATION_DIRECTORY } from '@/constants/directories';
import { listAttachmentPaths } from '@/database/attachmentRepository';
import type { Services } from '@/services/Services';

import { getAttachmentUri } from './attachmentPaths';

/**
 * Deletes attachment files that no row refers to, if `commitWithFiles` was interrupted. It must
 * finish before the app accepts writes, because a write creates its files before its rows.
 */
export async function removeOrphanFiles({ database, fileSystem }: Services): Promise<void> {
  const { documentDirectory } = fileSystem;
  const markerDirectory = `${documentDirectory}/${PENDING_OPERATION_DIRECTORY}`;
  const markerNames = await fileSystem.listDirectory(markerDirectory);
  if (markerNames.length === 0) return;

  const referencedPaths = new Set(await listAttachmentPaths(database));
  const fileNames = await fileSystem.listDirectory(`${documentDirectory}/${ATTACHMENT_DIRECTORY}`);
  for (const fileName of fileNames) {
    const localPath = `${ATTACHMENT_DIRECTORY}/${fileName}`;
    if (referencedPaths.has(localPath)) continue;
    await fileSystem.deleteFile(getAttachmentUri(fileSystem, localPath));
  }
  await fileSystem.deleteDirectory(markerDirectory);
}
