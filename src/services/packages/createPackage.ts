import { listSaveAggregates } from '@/database/saveAggregateRepository';
import { listTopics } from '@/database/topicRepository';
import type { Services } from '@/services/Services';
import { listAvailableFiles } from '@/services/transfer/attachmentFiles';
import { FORMAT_VERSION, PACKAGE_FORMAT } from '@/services/transfer/manifest';
import { processSaveBatches } from '@/services/transfer/processSaveBatches';
import { writeArchive } from '@/services/transfer/writeArchive';
import type { ReportProgress } from '@/types/task';
import type { ArchiveFile } from '@/types/transfer';
import { getDisplayTitle } from '@/utils/links/getDisplayTitle';

import {
  packagedSaveSchemaV1,
  type PackagedSaveV1,
  type PackageManifestV1,
} from './packageSchemaV1';
import { readPackage } from './readPackage';

export interface PackageRequest {
  saveIds: readonly string[];
  /** The name of a package of several saves. One save gives the package its title. */
  groupName: string;
}

async function listPackagedSaves(
  { database }: Services,
  saveIds: readonly string[],
  reportProgress: ReportProgress
): Promise<PackagedSaveV1[]> {
  const topics = await listTopics(database);
  const topicNamesById = new Map(topics.map(topic => [topic.id, topic.name]));
  const packagedSaves: PackagedSaveV1[] = [];
  await processSaveBatches(saveIds, reportProgress, async batch => {
    for (const save of await listSaveAggregates(database, batch)) {
      const topicNames = save.topicIds.flatMap(topicId => topicNamesById.get(topicId) ?? []);
      // Parsing drops the ids and every other field that the format does not declare.
      packagedSaves.push(packagedSaveSchemaV1.parse({ ...save, topicNames }));
    }
  });
  return packagedSaves;
}

/** Writes a package of the saves with `saveIds`. An attachment without a file is left out. */
export async function createPackage(
  services: Services,
  { saveIds, groupName }: PackageRequest,
  reportProgress: ReportProgress
): Promise<ArchiveFile> {
  const saves = await listPackagedSaves(services, saveIds, reportProgress);
  const attachments = saves.flatMap(save => save.attachments);
  const files = await listAvailableFiles(services, attachments);
  const availablePaths = new Set(files.map(file => file.path));
  const manifest: PackageManifestV1 = {
    format: PACKAGE_FORMAT,
    version: FORMAT_VERSION,
    files,
    saves: saves.map(save => ({
      ...save,
      attachments: save.attachments.filter(({ localPath }) => availablePaths.has(localPath)),
    })),
  };

  const [firstSave] = saves;
  const readableName = firstSave && saves.length === 1 ? getDisplayTitle(firstSave) : groupName;
  const request = { readableName, manifest, readContent: readPackage };
  const file = await writeArchive(services, request, reportProgress);
  return { ...file, missingAttachmentCount: attachments.length - files.length };
}
