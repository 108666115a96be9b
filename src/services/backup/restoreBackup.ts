import { listAttachmentPaths } from '@/database/attachmentRepository';
import { replaceAllTables } from '@/database/backupRepository';
import { reindexSaves } from '@/database/searchIndex';
import { commitWithFiles } from '@/services/attachments/commitWithFiles';
import type { Services } from '@/services/Services';
import { buildAttachmentCopies, relocateAttachment } from '@/services/transfer/attachmentFiles';
import { assertFreeSpace, sumBytes } from '@/services/transfer/limitChecks';
import { processSaveBatches } from '@/services/transfer/processSaveBatches';
import type { ReportProgress } from '@/types/task';
import { parseLink } from '@/utils/links/parseLink';

import type { StagedBackup } from './readBackup';

/** Replaces the vault with `backup`. After a rejection the vault is unchanged. */
export async function restoreBackup(
  services: Services,
  { tables, files, stagingUri }: StagedBackup,
  reportProgress: ReportProgress
): Promise<void> {
  await assertFreeSpace(services, sumBytes(files));

  const saves = tables.save.map(row => ({
    ...row,
    normalizedUrl: parseLink(row.url).normalizedUrl,
  }));
  const saveIds = saves.map(save => save.id);
  const attachments = tables.attachment.map(row => relocateAttachment(services, row));
  const entryPaths = new Set(files.map(file => file.path));
  const availableAttachments = attachments.filter(({ entryPath }) => entryPaths.has(entryPath));
  const newFiles = buildAttachmentCopies(
    services,
    availableAttachments,
    stagingUri,
    reportProgress
  );

  await commitWithFiles(services, newFiles, async transaction => {
    const replacedPaths = await listAttachmentPaths(transaction);
    await replaceAllTables(transaction, { ...tables, save: saves, attachment: attachments });
    await processSaveBatches(saveIds, reportProgress, batch => reindexSaves(transaction, batch));
    await reportProgress({ stage: 'commit', completedCount: 0, totalCount: 0 });
    return replacedPaths;
  });
}
