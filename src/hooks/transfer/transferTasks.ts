import { type LongTask, useLongTask } from '@/hooks/data/useLongTask';
import { createBackup } from '@/services/backup/createBackup';
import type { StagedBackup } from '@/services/backup/readBackup';
import { restoreBackup } from '@/services/backup/restoreBackup';
import {
  commitImport,
  type ImportCounts,
  type ImportRequest,
} from '@/services/import/commitImport';
import { createPackage, type PackageRequest } from '@/services/packages/createPackage';
import type { ArchiveFile } from '@/types/transfer';

export function useCreatePackage(): LongTask<PackageRequest, ArchiveFile> {
  return useLongTask(createPackage, { isAllowedWhenLocked: true });
}

export function useCommitImport(): LongTask<ImportRequest, ImportCounts> {
  return useLongTask(commitImport);
}

export function useCreateBackup(): LongTask<string, ArchiveFile> {
  return useLongTask(createBackup, { isAllowedWhenLocked: true });
}

export function useRestoreBackup(): LongTask<StagedBackup, void> {
  return useLongTask(restoreBackup, { isAllowedWhenLocked: true });
}
