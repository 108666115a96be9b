import type { SqlExecutor } from '@/types/sql';
import type { Outcome, TryEntry, TryEntrySummary, TryListMembership } from '@/types/tryList';

import { insertRows, selectRows, selectValues, upsertRows } from './rows';
import { reindexSaves } from './searchIndex';

const ENTRY_EXCERPT_LENGTH = 120;

async function getTryEntry(executor: SqlExecutor, entryId: string): Promise<TryEntry> {
  const [entry] = await selectRows(executor, 'tryEntry', 'WHERE id = ?', [entryId]);
  if (!entry) throw new Error(`No tryEntry row has id "${entryId}"`);
  return entry;
}

export function listTryEntries(
  executor: SqlExecutor,
  tryListId: string
): Promise<TryEntrySummary[]> {
  return executor.selectAll<TryEntrySummary>(
    `SELECT tryEntry.*, url, sourceKind, contentType, originalTitle, personalTitle, creator, imageUrl,
       substr(iif(note = '', takeaway, note), 1, ${ENTRY_EXCERPT_LENGTH}) AS excerpt
     FROM tryEntry JOIN save ON save.id = saveId
     WHERE tryListId = ? ORDER BY position, tryEntry.id`,
    [tryListId]
  );
}

/** Returns the entries of one save, newest list first. */
export function listTryListMemberships(
  executor: SqlExecutor,
  saveId: string
): Promise<TryListMembership[]> {
  return executor.selectAll<TryListMembership>(
    `SELECT tryEntry.*, name AS tryListName FROM tryEntry JOIN tryList ON tryList.id = tryListId
     WHERE saveId = ? ORDER BY createdAt DESC`,
    [saveId]
  );
}

/**
 * Appends Planned entries in the order of `saveIds`, and returns their number. Unknown ids and
 * saves that the list already holds are skipped.
 */
export async function addSavesToTryList(
  transaction: SqlExecutor,
  tryListId: string,
  saveIds: readonly string[],
  generateId: () => string
): Promise<number> {
  const addedSaveIds = await selectValues<string>(
    transaction,
    `SELECT value FROM json_each(?) AS item JOIN save ON save.id = value
     WHERE NOT EXISTS (SELECT 1 FROM tryEntry WHERE tryListId = ? AND saveId = save.id)
     ORDER BY item.key`,
    [JSON.stringify([...new Set(saveIds)]), tryListId]
  );
  const [lastPosition = -1] = await selectValues<number>(
    transaction,
    'SELECT position AS value FROM tryEntry WHERE tryListId = ? ORDER BY position DESC LIMIT 1',
    [tryListId]
  );
  const entries = addedSaveIds.map((saveId, index): TryEntry => ({
    id: generateId(),
    tryListId,
    saveId,
    outcome: 'Planned',
    resultNote: '',
    position: lastPosition + 1 + index,
  }));
  await insertRows(transaction, 'tryEntry', entries);
  return entries.length;
}

/** Rejects unless the entry's list is Active. */
export async function setTryEntryOutcome(
  transaction: SqlExecutor,
  entryId: string,
  outcome: Outcome
): Promise<void> {
  const { tryListId } = await getTryEntry(transaction, entryId);
  const [tryList] = await selectRows(transaction, 'tryList', 'WHERE id = ?', [tryListId]);
  if (tryList?.status !== 'Active') {
    throw new Error(
      `Outcomes of tryList "${tryListId}" are read-only in status ${tryList?.status}`
    );
  }
  await transaction.run('UPDATE tryEntry SET outcome = ? WHERE id = ?', [outcome, entryId]);
}

export async function setTryEntryResultNote(
  transaction: SqlExecutor,
  entryId: string,
  resultNote: string
): Promise<void> {
  const { saveId } = await getTryEntry(transaction, entryId);
  await transaction.run('UPDATE tryEntry SET resultNote = ? WHERE id = ?', [resultNote, entryId]);
  await reindexSaves(transaction, [saveId]);
}

/** Returns the deleted row, for `restoreTryEntry`. */
export async function removeTryEntry(transaction: SqlExecutor, entryId: string): Promise<TryEntry> {
  const entry = await getTryEntry(transaction, entryId);
  await transaction.run('DELETE FROM tryEntry WHERE id = ?', [entryId]);
  await reindexSaves(transaction, [entry.saveId]);
  return entry;
}

/** Reverts `removeTryEntry`, also when the save has been added to the list again since. */
export async function restoreTryEntry(transaction: SqlExecutor, entry: TryEntry): Promise<void> {
  await upsertRows(transaction, 'tryEntry', [entry]);
  await reindexSaves(transaction, [entry.saveId]);
}
