import { MAX_BOOKMARK_FILE_BYTES } from '@/constants/limits';
import { BookmarkFileError } from '@/services/bookmarks/BookmarkFileError';
import type { SkippedRow } from '@/services/bookmarks/bookmarkTypes';
import { readBookmarkFiles } from '@/services/bookmarks/readBookmarkFiles';
import { convertPackagedSave } from '@/services/packages/convertPackagedSave';
import { readPackage } from '@/services/packages/readPackage';
import type { Services } from '@/services/Services';
import { isZipFile, openArchive } from '@/services/transfer/archive';
import { readManifest } from '@/services/transfer/manifest';
import { readPickedFile, type StagedInput } from '@/services/transfer/readPickedFile';
import type { PickedFile } from '@/types/files';
import type { ReportProgress } from '@/types/task';
import type { ImportedSave } from '@/types/transfer';

import { extractBookmarkFiles } from './extractBookmarkFiles';
import { findImportDuplicates, type ImportDuplicate } from './findImportDuplicates';
import { mergeRepeatedLinks } from './mergeRepeatedLinks';

interface ImportContent {
  kind: 'package' | 'bookmarks';
  /** The `localPath` of their attachments is relative to `stagingUri`. */
  saves: ImportedSave[];
  skippedRows: SkippedRow[];
  /** The rows of a bookmark file that were merged into an earlier row of the same link. */
  repeatedLinkCount: number;
  unreadableDateCount: number;
}

/** A valid file that awaits the user's review. */
export interface StagedImport extends ImportContent, StagedInput {
  duplicates: ImportDuplicate[];
}

/** Refuses an oversized bookmark file before it is copied. Only an archive can be larger. */
async function assertPickedFileSize(services: Services, { uri }: PickedFile): Promise<void> {
  const byteCount = (await services.fileSystem.getFileSize(uri)) ?? 0;
  if (byteCount <= MAX_BOOKMARK_FILE_BYTES) return;

  // Some Android providers allow no partial read. The copy of such a file is checked instead.
  const canBeArchive = await isZipFile(services, uri).catch(() => true);
  if (!canBeArchive) throw new BookmarkFileError('fileTooLarge');
}

async function readBookmarks(
  services: Services,
  fileUris: string[],
  sharedMomentLabel: string,
  reportProgress: ReportProgress
): Promise<ImportContent> {
  const { saves, isAppExport, ...report } = await readBookmarkFiles(
    services,
    fileUris,
    sharedMomentLabel,
    reportProgress
  );
  const mergedSaves = isAppExport ? saves : mergeRepeatedLinks(saves);
  const repeatedLinkCount = saves.length - mergedSaves.length;
  return { kind: 'bookmarks', saves: mergedSaves, repeatedLinkCount, ...report };
}

async function readImportContent(
  services: Services,
  fileUri: string,
  stagingUri: string,
  sharedMomentLabel: string,
  reportProgress: ReportProgress
): Promise<ImportContent> {
  const isArchive = await isZipFile(services, fileUri);
  if (!isArchive) return readBookmarks(services, [fileUri], sharedMomentLabel, reportProgress);

  const archive = await openArchive(services, fileUri, stagingUri);
  const manifest = await readManifest(services, archive, reportProgress);
  if (!manifest) {
    const fileUris = await extractBookmarkFiles(services, archive, reportProgress);
    return readBookmarks(services, fileUris, sharedMomentLabel, reportProgress);
  }

  const packagedSaves = await readPackage(services, archive, manifest, reportProgress);
  const saves = packagedSaves.map(save => convertPackagedSave(save, services.generateId));
  return { kind: 'package', saves, skippedRows: [], repeatedLinkCount: 0, unreadableDateCount: 0 };
}

/**
 * Reads `file` and finds its duplicates, without changing the vault. The format is recognised by
 * content, because mail apps drop extensions and MIME types.
 */
export async function stageImport(
  services: Services,
  file: PickedFile,
  sharedMomentLabel: string,
  reportProgress: ReportProgress
): Promise<StagedImport> {
  await assertPickedFileSize(services, file);

  return readPickedFile(services, file, reportProgress, async (copyUri, stagingUri) => {
    const content = await readImportContent(
      services,
      copyUri,
      stagingUri,
      sharedMomentLabel,
      reportProgress
    );
    return { ...content, duplicates: await findImportDuplicates(services.database, content.saves) };
  });
}
