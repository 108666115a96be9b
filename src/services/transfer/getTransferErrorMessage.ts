import type { TFunction } from 'i18next';

import { BYTES_PER_MEGABYTE, MAX_ARCHIVE_ENTRIES, MAX_MANIFEST_BYTES } from '@/constants/limits';

import { TransferError } from './TransferError';

export function getTransferErrorMessage(t: TFunction, error: Error): string {
  const reason = error instanceof TransferError ? error.reason : 'unknown';
  return t(`transfer.errors.${reason}`, {
    maxEntryCount: MAX_ARCHIVE_ENTRIES,
    maxMegabytes: MAX_MANIFEST_BYTES / BYTES_PER_MEGABYTE,
  });
}
