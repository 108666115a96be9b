import { listAttachmentPaths } from '@/database/attachmentRepository';
import { listSaveAggregates, writeSaveAggregates } from '@/database/saveAggregateRepository';
import { findOrCreateTopics } from '@/database/topicRepository';
import { commitWithFiles } from '@/services/attachments/commitWithFiles';
import type { Services } from '@/services/Services';
import { buildAttachmentCopies, relocateAttachment } from '@/services/transfer/attachmentFiles';
import { assertFreeSpace, sumBytes } from '@/services/transfer/limitChecks';
import { processSaveBatches } from '@/services/transfer/processSaveBatches';
import type { SaveAggregate } from '@/types/save';
import type { SqlExecutor } from '@/types/sql';
import type { ReportProgress } from '@/types/task';
import type { ImportedSave } from '@/types/transfer';
import { mergeSaves } from '@/utils/saves/mergeSaves';

import type { ImportDuplicate } from './findImportDuplicates';
import type { StagedImport } from './stageImport';

export interface ImportRequest {
  stagedImport: StagedImport;
  /** Every other duplicate is kept as a separate save. */
  duplicatesToMerge: readonly ImportDuplicate[];
}

export interface ImportCounts {
  addedCount: number;
  /** The added saves that are archived, and so hidden from the Vault's default list. */
  archivedCount: number;
  mergedCount: number;
}

async function resolveTopics(
  transaction: SqlExecutor,
  saves: readonly ImportedSave[],
  generateId: () => string
): Promise<SaveAggregate[]> {
  const names = [...new Set(saves.flatMap(save => save.topicNames))];
  const topics = await findOrCreateTopics(transaction, names, generateId);
  const topicIdsByName = new Map(topics.map((topic, index) => [names[index], topic.id]));

  return saves.map(({ topicNames, ...save }) => ({
    ...save,
    // Names that differ only in case resolve to the same Topic.
    topicIds: [...new Set(topicNames.flatMap(name => topicIdsByName.get(name) ?? []))],
  }));
}

/** Returns the saves to store: the new ones, and the merge targets that gained something. */
async function applyMerges(
  transaction: SqlExecutor,
  saves: readonly SaveAggregate[],
  targetIdsBySaveId: ReadonlyMap<string, string>,
  updatedAt: number
): Promise<SaveAggregate[]> {
  const targetIds = saves.flatMap(save => targetIdsBySaveId.get(save.id) ?? []);
  const targets = targetIds.length > 0 ? await listSaveAggregates(transaction, targetIds) : [];
  const targetsById = new Map(targets.map(target => [target.id, target]));
  const changedSavesById = new Map<string, SaveAggregate>();

  for (const save of saves) {
    const targetId = targetIdsBySaveId.get(save.id) ?? save.id;
    const target = changedSavesById.get(targetId) ?? targetsById.get(targetId);
    if (!target) {
      changedSavesById.set(save.id, save);
      continue;
    }
    const mergedSave = mergeSaves(target, save);
    const isChanged = JSON.stringify(mergedSave) !== JSON.stringify(target);
    if (isChanged) changedSavesById.set(targetId, { ...mergedSave, updatedAt });
  }
  return [...changedSavesById.values()];
}

/** Stores a staged import in one transaction. After a rejection the vault is unchanged. */
export async function commitImport(
  services: Services,
  { stagedImport, duplicatesToMerge }: ImportRequest,
  reportProgress: ReportProgress
): Promise<ImportCounts> {
  const { stagingUri } = stagedImport;
  const updatedAt = services.clock.getTime();
  const targetIdsBySaveId = new Map(
    duplicatesToMerge.map(duplicate => [duplicate.importedSaveId, duplicate.existingSave.id])
  );
  const importedSaves = stagedImport.saves.map(save => ({
    ...save,
    attachments: save.attachments.map(attachment => relocateAttachment(services, attachment)),
  }));
  const attachments = importedSaves.flatMap(save => save.attachments);
  const newFiles = buildAttachmentCopies(services, attachments, stagingUri, reportProgress);
  await assertFreeSpace(services, sumBytes(attachments));

  await commitWithFiles(services, newFiles, async transaction => {
    const saves = await resolveTopics(transaction, importedSaves, services.generateId);
    await processSaveBatches(saves, reportProgress, async batch => {
      const changedSaves = await applyMerges(transaction, batch, targetIdsBySaveId, updatedAt);
      await writeSaveAggregates(transaction, changedSaves);
    });
    // A merge skips an attachment that its target already has.
    const storedPaths = new Set(await listAttachmentPaths(transaction));
    await reportProgress({ stage: 'commit', completedCount: 0, totalCount: 0 });
    return newFiles.map(file => file.localPath).filter(path => !storedPaths.has(path));
  });

  const addedSaves = importedSaves.filter(save => !targetIdsBySaveId.has(save.id));
  return {
    addedCount: addedSaves.length,
    archivedCount: addedSaves.filter(save => save.archived).length,
    mergedCount: duplicatesToMerge.length,
  };
}
