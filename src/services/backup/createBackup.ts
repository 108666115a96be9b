import { formatISO } from 'date-fns/formatISO';

import { selectAllTables } from '@/database/backupRepository';
import type { Services } from '@/services/Services';
import { listAvailableFiles } from '@/services/transfer/attachmentFiles';
import { BACKUP_FORMAT, FORMAT_VERSION } from '@/services/transfer/manifest';
import { writeArchive } from '@/services/transfer/writeArchive';
import type { ReportProgress } from '@/types/task';
import type { ArchiveFile } from '@/types/transfer';

import type { BackupManifestV1 } from './backupSchemaV1';
import { readBackup } from './readBackup';

/**
 * Writes a backup that is named `namePrefix` plus the date. An attachment without a file keeps its
 * row. AppState is left out, so that no file can change the trial or the unlock.
 */
export async function createBackup(
  services: Services,
  namePrefix: string,
  reportProgress: ReportProgress
): Promise<ArchiveFile> {
  await reportProgress({ stage: 'saves', completedCount: 0, totalCount: 0 });
  const createdAt = services.clock.getTime();
  const tables = await services.database.runInTransaction(selectAllTables);
  const files = await listAvailableFiles(services, tables.attachment);
  const manifest: BackupManifestV1 = {
    format: BACKUP_FORMAT,
    version: FORMAT_VERSION,
    createdAt,
    files,
    tables: { ...tables, save: tables.save.map(({ normalizedUrl, ...save }) => save) },
  };

  const readableName = `${namePrefix} ${formatISO(createdAt, { representation: 'date' })}`;
  const request = { readableName, manifest, readContent: readBackup };
  const file = await writeArchive(services, request, reportProgress);
  return { ...file, missingAttachmentCount: tables.attachment.length - files.length };
}
