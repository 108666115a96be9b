import type { Services } from '@/services/Services';
import type { PickedFile } from '@/types/files';
import type { ReportProgress } from '@/types/task';

import { assertFreeSpace } from './limitChecks';
import { buildStagingUri, deleteStagingDirectory } from './stagingDirectory';
import { TransferError } from './TransferError';

export interface StagedInput {
  /** The size of the picked file. */
  fileBytes: number;
  /** Holds the extracted entries. The caller deletes it with `deleteStagingDirectory`. */
  stagingUri: string;
}

/**
 * Calls `readCopy` with a local copy of `file`, which can be a `content://` URI, and with a
 * directory to extract into. The copy is always deleted; the directory only after a rejection.
 */
export async function readPickedFile<Content>(
  services: Services,
  file: PickedFile,
  reportProgress: ReportProgress,
  readCopy: (copyUri: string, stagingUri: string) => Promise<Content>
): Promise<Content & StagedInput> {
  const { fileSystem, generateId } = services;
  await reportProgress({ stage: 'reading', completedCount: 0, totalCount: 0 });
  const pickedBytes = await fileSystem.getFileSize(file.uri);
  if (pickedBytes === null) throw new TransferError('unreadable', `No file exists at ${file.uri}`);
  await assertFreeSpace(services, pickedBytes);

  const stagingUri = buildStagingUri(services);
  // The name is random, so that no archive entry can replace the copy.
  const copyUri = `${stagingUri}/${generateId()}`;
  try {
    await fileSystem.copyFile(file.uri, copyUri);
    // Some Android providers report a size of 0 for a file that they can deliver.
    const fileBytes = (await fileSystem.getFileSize(copyUri)) ?? pickedBytes;
    const content = await readCopy(copyUri, stagingUri);
    await fileSystem.deleteFile(copyUri);
    return { ...content, fileBytes, stagingUri };
  } catch (error) {
    await deleteStagingDirectory(services, stagingUri);
    throw error;
  }
}
