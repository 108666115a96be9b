import type { Services } from '@/services/Services';
import { type Archive, extractEntries, openArchive } from '@/services/transfer/archive';
import {
  assertManifestFormat,
  BACKUP_FORMAT,
  readManifest,
  type UnvalidatedManifest,
} from '@/services/transfer/manifest';
import {
  assertReferences,
  assertUnique,
  parseManifestRows,
  parseManifestValue,
} from '@/services/transfer/manifestValidation';
import { readPickedFile, type StagedInput } from '@/services/transfer/readPickedFile';
import { fileSchemaV1 } from '@/services/transfer/version1Schemas';
import type { PickedFile } from '@/types/files';
import type { ReportProgress } from '@/types/task';

import { backupEnvelopeSchemaV1, type BackupManifestV1 } from './backupSchemaV1';
import { parseBackupTables } from './parseBackupTables';

type BackupContent = Pick<BackupManifestV1, 'createdAt' | 'tables' | 'files'>;

/** A valid backup whose attachment files are extracted. */
export type StagedBackup = BackupContent & StagedInput;

/** Validates a backup, extracts its attachment files and returns its rows. */
export async function readBackup(
  services: Services,
  archive: Archive,
  manifest: UnvalidatedManifest | null,
  reportProgress: ReportProgress
): Promise<BackupContent> {
  assertManifestFormat(manifest, BACKUP_FORMAT);
  const envelope = parseManifestValue(backupEnvelopeSchemaV1, manifest);
  const tables = await parseBackupTables(envelope.tables, reportProgress);
  const files = await parseManifestRows(fileSchemaV1, manifest.files, reportProgress);
  assertUnique(files, 'path');
  assertReferences(files, 'path', new Set(tables.attachment.map(row => row.localPath)));

  await extractEntries(services, archive, files, reportProgress);
  return { createdAt: envelope.createdAt, tables, files };
}

/** Reads `file` as a backup. It changes nothing in the vault. */
export function stageBackup(
  services: Services,
  file: PickedFile,
  reportProgress: ReportProgress
): Promise<StagedBackup> {
  return readPickedFile(services, file, reportProgress, async (copyUri, stagingUri) => {
    const archive = await openArchive(services, copyUri, stagingUri);
    const manifest = await readManifest(services, archive, reportProgress);
    return readBackup(services, archive, manifest, reportProgress);
  });
}
