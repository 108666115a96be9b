import type { Services } from '@/services/Services';
import type { ReportProgress } from '@/types/task';
import { splitIntoBatches } from '@/utils/collections/splitIntoBatches';

import { assertEntryCount, assertFreeSpace, sumBytes } from './limitChecks';
import { TransferError } from './TransferError';

/** The bytes `PK\x03\x04`, with which the first entry of a zip file starts. */
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

/** Each extraction scans the whole archive, so their number must not grow with its size. */
const MAX_EXTRACTION_CALLS = 20;

/** Matches the paths that leave the extraction directory: `/etc/a`, `a/../../b` and `..\b`. */
const ESCAPING_PATH_PATTERN = /^[/\\]|(^|[/\\])\.\.([/\\]|$)/;

export interface ArchiveEntry {
  path: string;
  bytes: number;
}

/** A zip file whose entry list is within the limits. */
export interface Archive {
  uri: string;
  /** The directory into which entries are extracted. */
  stagingUri: string;
  entries: ArchiveEntry[];
}

function throwUnreadableArchive(cause: unknown): never {
  throw new TransferError('unreadable', 'The zip library rejected the archive', { cause });
}

function assertEntrySize({ path, bytes }: ArchiveEntry, actualBytes: number | null): void {
  if (actualBytes === bytes) return;
  throw new TransferError('unreadable', `Entry ${path} has size ${actualBytes}; expected ${bytes}`);
}

export async function isZipFile({ fileSystem }: Services, uri: string): Promise<boolean> {
  const firstBytes = await fileSystem.readBytes(uri, ZIP_SIGNATURE.length);
  return ZIP_SIGNATURE.every((byte, index) => firstBytes[index] === byte);
}

export function getExtractedUri(stagingUri: string, entryPath: string): string {
  return `${stagingUri}/${entryPath.split('/').map(encodeURIComponent).join('/')}`;
}

/** Lists and checks the entries of the zip file at `uri`. It extracts nothing. */
export async function openArchive(
  services: Services,
  uri: string,
  stagingUri: string
): Promise<Archive> {
  const zipEntries = await services.zipArchiver.listEntries(uri).catch(throwUnreadableArchive);
  assertEntryCount(zipEntries.length);

  const entries = zipEntries.map(entry => ({ path: entry.path, bytes: entry.uncompressedBytes }));
  const escapingEntry = entries.find(entry => ESCAPING_PATH_PATTERN.test(entry.path));
  if (escapingEntry) {
    throw new TransferError('unreadable', `Entry ${escapingEntry.path} is outside the archive`);
  }
  await assertFreeSpace(services, sumBytes(entries));
  return { uri, stagingUri, entries };
}

/** Extracts `entries`. Rejects unless each has its `bytes`, both as declared and as extracted. */
export async function extractEntries(
  { fileSystem, zipArchiver }: Services,
  archive: Archive,
  entries: readonly ArchiveEntry[],
  reportProgress: ReportProgress
): Promise<void> {
  const { uri, stagingUri } = archive;
  const declaredBytesByPath = new Map(archive.entries.map(entry => [entry.path, entry.bytes]));
  for (const entry of entries) assertEntrySize(entry, declaredBytesByPath.get(entry.path) ?? null);

  let completedCount = 0;
  for (const batch of splitIntoBatches(entries, Math.ceil(entries.length / MAX_EXTRACTION_CALLS))) {
    // A bar for a single entry would never move.
    const totalCount = entries.length > 1 ? entries.length : 0;
    await reportProgress({ stage: 'verification', completedCount, totalCount });
    const paths = batch.map(entry => entry.path);
    await zipArchiver.extractEntries(uri, stagingUri, paths).catch(throwUnreadableArchive);
    for (const entry of batch) {
      assertEntrySize(entry, await fileSystem.getFileSize(getExtractedUri(stagingUri, entry.path)));
    }
    completedCount += batch.length;
  }
}
