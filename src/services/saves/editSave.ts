import { findSaveAggregate, writeSaveAggregates } from '@/database/saveAggregateRepository';
import { commitWithFiles, type NewAttachmentFile } from '@/services/attachments/commitWithFiles';
import type { DraftAttachment } from '@/services/attachments/stageAttachments';
import type { Services } from '@/services/Services';
import type { SaveAggregate } from '@/types/save';

export interface SaveChanges extends Partial<SaveAggregate> {
  attachments?: DraftAttachment[];
}

export interface SaveEdit {
  saveId: string;
  changes: SaveChanges;
}

/** Applies `changes` to the stored save, so that a preview that arrived meanwhile is kept. */
export function editSave(services: Services, { saveId, changes }: SaveEdit): Promise<void> {
  const { clock, fileSystem } = services;
  // Staged files are copied rather than moved, so that a failed edit can be submitted again.
  const newFiles = (changes.attachments ?? []).flatMap<NewAttachmentFile>(
    ({ localPath, stagedUri }) =>
      stagedUri ? [{ localPath, writeFile: uri => fileSystem.copyFile(stagedUri, uri) }] : []
  );

  return commitWithFiles(services, newFiles, async transaction => {
    const storedSave = await findSaveAggregate(transaction, saveId);
    if (!storedSave) throw new Error(`No save exists with saveId ${saveId}`);

    const editedSave = { ...storedSave, ...changes, updatedAt: clock.getTime() };
    await writeSaveAggregates(transaction, [editedSave]);

    const referencedPaths = new Set(editedSave.attachments.map(({ localPath }) => localPath));
    return storedSave.attachments
      .map(({ localPath }) => localPath)
      .filter(localPath => !referencedPaths.has(localPath));
  });
}
