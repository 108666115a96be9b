import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';

import { MAX_BOOKMARK_COUNT, MAX_BOOKMARK_FILE_BYTES } from '@/constants/limits';
import type { Services } from '@/services/Services';
import type { ReportProgress } from '@/types/task';
import type { ImportedSave } from '@/types/transfer';
import { splitIntoBatches } from '@/utils/collections/splitIntoBatches';
import { parseLink } from '@/utils/links/parseLink';
import { addLinkMoment } from '@/utils/saves/addLinkMoment';
import { buildSave } from '@/utils/saves/buildSave';

import { BookmarkFileError } from './BookmarkFileError';
import type { Bookmark, BookmarkRow, SkippedRow } from './bookmarkTypes';
import { convertRows } from './convertRows';
import { createDateReader } from './dates/createDateReader';
import { scanRows } from './scanRows';

const ROWS_PER_BATCH = 200;

interface BookmarkImport {
  saves: ImportedSave[];
  skippedRows: SkippedRow[];
  /** These saves have the time of the import, and the text of their date in the note. */
  unreadableDateCount: number;
  /** In the app's own export, a repeated link is a save that its user chose to keep separate. */
  isAppExport: boolean;
}

async function assertTotalSize({ fileSystem }: Services, uris: readonly string[]): Promise<void> {
  let totalBytes = 0;
  for (const uri of uris) {
    totalBytes += (await fileSystem.getFileSize(uri)) ?? 0;
    if (totalBytes > MAX_BOOKMARK_FILE_BYTES) throw new BookmarkFileError('fileTooLarge');
  }
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new BookmarkFileError('unreadableEncoding');
  }
}

async function readRows(
  { fileSystem }: Services,
  uris: readonly string[],
  reportProgress: ReportProgress
): Promise<BookmarkRow[]> {
  const rows: BookmarkRow[] = [];
  let linkCount = 0;
  for (const uri of uris) {
    for (const row of scanRows(decodeText(await fileSystem.readBytes(uri)))) {
      if (row.values.url) linkCount++;
      if (linkCount > MAX_BOOKMARK_COUNT) throw new BookmarkFileError('tooManyLinks');
      if (rows.length % ROWS_PER_BATCH === 0) {
        await reportProgress({ stage: 'reading', completedCount: 0, totalCount: 0 });
      }
      rows.push(row);
    }
  }
  return rows;
}

/** With a `momentLabel`, a time in the link becomes a moment. */
function buildImportedSave(
  { generateId }: Services,
  { hasUnreadableDate, ...fields }: Bookmark,
  defaultTime: number,
  momentLabel: string | null
): ImportedSave {
  const link = parseLink(fields.url);
  const save = buildSave(link, generateId(), fields.createdAt ?? defaultTime);
  const { topicIds, ...defaults } =
    momentLabel === null
      ? save
      : addLinkMoment(save, { seconds: link.startSeconds, label: momentLabel }, generateId);
  return { ...defaults, ...fields, createdAt: save.createdAt };
}

/**
 * Reads `localFileUris` as the parts of one export, to which the limits apply as a whole. Repeated
 * links are included. Throws BookmarkFileError.
 */
export async function readBookmarkFiles(
  services: Services,
  localFileUris: readonly string[],
  sharedMomentLabel: string,
  reportProgress: ReportProgress
): Promise<BookmarkImport> {
  await assertTotalSize(services, localFileUris);
  const rows = await readRows(services, localFileUris, reportProgress);
  const readDate = createDateReader(rows);
  const importTime = services.clock.getTime();
  const isAppExport = rows.every(row => row.isAppExport);
  // The user may have removed that moment from an exported save; a merge must not restore it.
  const momentLabel = isAppExport ? null : sharedMomentLabel;
  const saves: ImportedSave[] = [];
  const skippedRows: SkippedRow[] = [];
  let unreadableDateCount = 0;

  for (const batch of splitIntoBatches(rows, ROWS_PER_BATCH)) {
    const completedCount = saves.length + skippedRows.length;
    await reportProgress({ stage: 'saves', completedCount, totalCount: rows.length });
    const result = convertRows(batch, readDate);
    skippedRows.push(...result.skippedRows);
    for (const bookmark of result.bookmarks) {
      if (bookmark.hasUnreadableDate) unreadableDateCount++;
      // Descending times keep undated bookmarks in file order, since the Vault lists newest first.
      saves.push(buildImportedSave(services, bookmark, importTime - saves.length, momentLabel));
    }
  }

  const hasLinks = saves.length > 0 || skippedRows.some(row => row.reason === 'extraCells');
  if (!hasLinks) throw new BookmarkFileError('noLinks');
  return { saves, skippedRows, unreadableDateCount, isAppExport };
}
