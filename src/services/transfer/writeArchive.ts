import { getAttachmentUri } from '@/services/attachments/attachmentPaths';
import type { Services } from '@/services/Services';
import type { ReportProgress } from '@/types/task';
import type { OutputFile } from '@/types/transfer';

import { type Archive, openArchive } from './archive';
import { buildOutputUri } from './buildOutputUri';
import { describeOutputFile } from './describeOutputFile';
import { assertEntryCount, assertFreeSpace, assertManifestSize, sumBytes } from './limitChecks';
import { type Manifest, MANIFEST_PATH, readManifest, type UnvalidatedManifest } from './manifest';
import { runInStagingDirectory } from './stagingDirectory';

interface ArchiveRequest {
  readableName: string;
  manifest: Manifest;
  /** The function with which Import or Restore reads this format. */
  readContent: (
    services: Services,
    archive: Archive,
    manifest: UnvalidatedManifest | null,
    reportProgress: ReportProgress
  ) => Promise<unknown>;
}

async function writeContent(
  services: Services,
  manifest: Manifest,
  contentUri: string,
  reportProgress: ReportProgress
): Promise<void> {
  const { fileSystem } = services;
  const { files } = manifest;
  const manifestText = JSON.stringify(manifest);
  assertEntryCount(files.length + 1);
  // The length is a lower bound of the UTF-8 size. Reading the archive back checks the exact one.
  assertManifestSize(manifestText.length);
  // The content and the archive exist at the same time.
  await assertFreeSpace(services, 2 * (manifestText.length + sumBytes(files)));

  await fileSystem.writeText(`${contentUri}/${MANIFEST_PATH}`, manifestText);
  for (const [completedCount, { path }] of files.entries()) {
    await reportProgress({ stage: 'attachments', completedCount, totalCount: files.length });
    await fileSystem.copyFile(getAttachmentUri(fileSystem, path), `${contentUri}/${path}`);
  }
}

/** Zips `manifest` and its files. The archive is returned only if `readContent` accepts it. */
export async function writeArchive(
  services: Services,
  { readableName, manifest, readContent }: ArchiveRequest,
  reportProgress: ReportProgress
): Promise<OutputFile> {
  const { fileSystem, zipArchiver } = services;
  const outputUri = buildOutputUri(services, readableName, 'zip');

  await runInStagingDirectory(services, async stagingUri => {
    const contentUri = `${stagingUri}/content`;
    const archiveUri = `${stagingUri}/archive.zip`;
    await writeContent(services, manifest, contentUri, reportProgress);
    await reportProgress({ stage: 'archive', completedCount: 0, totalCount: 0 });
    await zipArchiver.zipDirectory(contentUri, archiveUri);
    await fileSystem.deleteDirectory(contentUri);

    const archive = await openArchive(services, archiveUri, contentUri);
    const storedManifest = await readManifest(services, archive, reportProgress);
    await readContent(services, archive, storedManifest, reportProgress);
    // A cancellation during the last extraction must not open the share menu.
    await reportProgress({ stage: 'verification', completedCount: 0, totalCount: 0 });
    await fileSystem.moveFile(archiveUri, outputUri);
  });
  return describeOutputFile(services, outputUri, 'application/zip');
}
