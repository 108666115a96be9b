import type { Save, SaveReference, SaveSummary } from '@/types/save';
import type { SqlExecutor } from '@/types/sql';
import { type DuplicateKeyFields, getDuplicateKeys } from '@/utils/saves/getDuplicateKeys';

import { listDuplicateCandidates } from './listDuplicateCandidates';
import { countRows, IN_JSON_ARRAY, selectValues } from './rows';
import { getSaveSummaries } from './saveSummaryRepository';
import { deleteIndexRows } from './searchIndex';

/** The fields that are changed without a form. None of them is searchable text. */
export type SaveFlags = Partial<Pick<Save, 'favourite' | 'archived' | 'viewStatus'>>;

export async function hasSaves(executor: SqlExecutor): Promise<boolean> {
  const rows = await executor.selectAll('SELECT 1 FROM save LIMIT 1');
  return rows.length > 0;
}

/** Returns, for each duplicate key that is in the vault, the oldest save that has it. */
export async function findDuplicateSaves(
  executor: SqlExecutor,
  duplicateKeys: readonly string[],
  excludedSaveId: string | null = null
): Promise<Map<string, SaveSummary>> {
  const candidates = await listDuplicateCandidates(executor, duplicateKeys);
  const rows = candidates.filter(candidate => candidate.id !== excludedSaveId);
  const summaries = await getSaveSummaries(
    executor,
    rows.map(row => row.id)
  );

  const savesByKey = new Map<string, SaveSummary>();
  for (const row of rows) {
    const summary = summaries.get(row.id);
    for (const key of getDuplicateKeys(row)) {
      if (summary && !savesByKey.has(key)) savesByKey.set(key, summary);
    }
  }
  return savesByKey;
}

/** Returns the oldest save that shares a duplicate key with `link`, or null. */
export async function findDuplicateSave(
  executor: SqlExecutor,
  link: DuplicateKeyFields,
  excludedSaveId: string | null = null
): Promise<SaveSummary | null> {
  const savesByKey = await findDuplicateSaves(executor, getDuplicateKeys(link), excludedSaveId);
  const [oldestSave = null] = savesByKey.values();
  return oldestSave;
}

export function updateSaveFlags(
  executor: SqlExecutor,
  saveIds: readonly string[],
  flags: SaveFlags,
  updatedAt: number
): Promise<void> {
  const changes = Object.entries({ ...flags, updatedAt });
  const assignments = changes.map(([columnName]) => `${columnName} = ?`);
  const values = changes.map(([, value]) => (typeof value === 'boolean' ? Number(value) : value));
  return executor.run(`UPDATE save SET ${assignments.join(', ')} WHERE id ${IN_JSON_ARRAY}`, [
    ...values,
    JSON.stringify(saveIds),
  ]);
}

/** Makes all of `saveIds` favourites or, if they all are, none. Returns the new state. */
export async function toggleFavourites(
  transaction: SqlExecutor,
  saveIds: readonly string[],
  updatedAt: number
): Promise<boolean> {
  const clauses = `WHERE id ${IN_JSON_ARRAY} AND NOT favourite`;
  const favourite = (await countRows(transaction, 'save', clauses, [JSON.stringify(saveIds)])) > 0;
  await updateSaveFlags(transaction, saveIds, { favourite }, updatedAt);
  return favourite;
}

export function listSavesWithoutPreview(
  executor: SqlExecutor,
  saveIds: readonly string[]
): Promise<SaveReference[]> {
  return executor.selectAll<SaveReference>(
    `SELECT id, url FROM save
     WHERE id ${IN_JSON_ARRAY} AND originalTitle IS NULL AND imageUrl IS NULL
     ORDER BY createdAt DESC`,
    [JSON.stringify(saveIds)]
  );
}

/** Deletes the saves and every row that refers to them. Returns their attachments' paths. */
export async function deleteSaveRows(
  transaction: SqlExecutor,
  saveIds: readonly string[]
): Promise<string[]> {
  const parameters = [JSON.stringify(saveIds)];
  const attachmentPaths = await selectValues<string>(
    transaction,
    `SELECT localPath AS value FROM attachment WHERE saveId ${IN_JSON_ARRAY}`,
    parameters
  );
  await deleteIndexRows(transaction, saveIds);
  await transaction.run(`DELETE FROM save WHERE id ${IN_JSON_ARRAY}`, parameters);
  return attachmentPaths;
}
