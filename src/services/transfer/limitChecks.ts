import { MAX_ARCHIVE_ENTRIES, MAX_MANIFEST_BYTES } from '@/constants/limits';
import type { Services } from '@/services/Services';

import { TransferError } from './TransferError';

export function sumBytes(files: readonly { bytes: number }[]): number {
  return files.reduce((totalBytes, file) => totalBytes + file.bytes, 0);
}

export async function assertFreeSpace(
  { fileSystem }: Services,
  requiredBytes: number
): Promise<void> {
  const freeBytes = await fileSystem.getFreeBytes();
  if (requiredBytes <= freeBytes) return;

  const message = `requiredBytes (${requiredBytes}) exceeds the free space (${freeBytes})`;
  throw new TransferError('insufficientSpace', message);
}

export function assertEntryCount(entryCount: number): void {
  if (entryCount <= MAX_ARCHIVE_ENTRIES) return;

  const message = `entryCount (${entryCount}) exceeds MAX_ARCHIVE_ENTRIES (${MAX_ARCHIVE_ENTRIES})`;
  throw new TransferError('tooLarge', message);
}

export function assertManifestSize(byteCount: number): void {
  if (byteCount <= MAX_MANIFEST_BYTES) return;

  const message = `byteCount (${byteCount}) exceeds MAX_MANIFEST_BYTES (${MAX_MANIFEST_BYTES})`;
  throw new TransferError('tooLarge', message);
}
