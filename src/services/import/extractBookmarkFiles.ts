import { MAX_BOOKMARK_FILE_BYTES } from '@/constants/limits';
import { BookmarkFileError } from '@/services/bookmarks/BookmarkFileError';
import type { Services } from '@/services/Services';
import { type Archive, extractEntries, getExtractedUri } from '@/services/transfer/archive';
import { sumBytes } from '@/services/transfer/limitChecks';
import type { ReportProgress } from '@/types/task';

/** Matches `export/part_000000.csv`; rejects hidden files such as `__MACOSX/._part_000000.csv`. */
const BOOKMARK_ENTRY_PATTERN = /(^|\/)[^./][^/]*\.(csv|html?)$/i;

/** Extracts the CSV and HTML files of another product's archive, and returns their URIs. */
export async function extractBookmarkFiles(
  services: Services,
  archive: Archive,
  reportProgress: ReportProgress
): Promise<string[]> {
  const entries = archive.entries.filter(entry => BOOKMARK_ENTRY_PATTERN.test(entry.path));
  if (entries.length === 0) throw new BookmarkFileError('unsupportedFormat');
  if (sumBytes(entries) > MAX_BOOKMARK_FILE_BYTES) throw new BookmarkFileError('fileTooLarge');

  await extractEntries(services, archive, entries, reportProgress);
  return entries.map(entry => getExtractedUri(archive.stagingUri, entry.path));
}
