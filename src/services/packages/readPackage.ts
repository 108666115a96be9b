import type { Services } from '@/services/Services';
import { type Archive, extractEntries } from '@/services/transfer/archive';
import {
  assertManifestFormat,
  PACKAGE_FORMAT,
  type UnvalidatedManifest,
} from '@/services/transfer/manifest';
import {
  assertReferences,
  assertUnique,
  parseManifestRows,
} from '@/services/transfer/manifestValidation';
import { fileSchemaV1 } from '@/services/transfer/version1Schemas';
import type { ReportProgress } from '@/types/task';

import { packagedSaveSchemaV1, type PackagedSaveV1 } from './packageSchemaV1';

/** Validates a package, extracts its attachment files and returns its saves. */
export async function readPackage(
  services: Services,
  archive: Archive,
  manifest: UnvalidatedManifest | null,
  reportProgress: ReportProgress
): Promise<PackagedSaveV1[]> {
  assertManifestFormat(manifest, PACKAGE_FORMAT);
  const files = await parseManifestRows(fileSchemaV1, manifest.files, reportProgress);
  const saves = await parseManifestRows(packagedSaveSchemaV1, manifest.saves, reportProgress);

  const attachments = saves.flatMap(save => save.attachments);
  assertUnique(files, 'path');
  assertUnique(attachments, 'localPath');
  assertReferences(attachments, 'localPath', new Set(files.map(file => file.path)));

  await extractEntries(services, archive, files, reportProgress);
  return saves;
}
