import { MAX_HISTORY_EVENTS } from '@/constants/limits';
import type { OpenEvent } from '@/types/activity';
import type { HistoryEntry } from '@/types/history';
import type { SqlExecutor } from '@/types/sql';

import { insertRows, selectRows } from './rows';
import { getSaveSummaries } from './saveSummaryRepository';

const NEWEST_FIRST = 'ORDER BY openedAt DESC, rowid DESC';

/** Inserts `event`, and deletes the oldest others so that MAX_HISTORY_EVENTS remain at most. */
export async function insertOpenEvent(transaction: SqlExecutor, event: OpenEvent): Promise<void> {
  // Deleting first keeps `event` even when the device clock has been set back.
  await transaction.run(
    `DELETE FROM openEvent WHERE id NOT IN (SELECT id FROM openEvent ${NEWEST_FIRST} LIMIT ?)`,
    [MAX_HISTORY_EVENTS - 1]
  );
  await insertRows(transaction, 'openEvent', [event]);
}

/** Returns the last MAX_HISTORY_EVENTS openings, newest first. */
export async function listHistoryEntries(transaction: SqlExecutor): Promise<HistoryEntry[]> {
  const events = await selectRows(transaction, 'openEvent', `${NEWEST_FIRST} LIMIT ?`, [
    MAX_HISTORY_EVENTS,
  ]);
  const saveIds = events.map(event => event.saveId);
  const savesById = await getSaveSummaries(transaction, saveIds);
  const momentClauses = 'WHERE id IN (SELECT momentId FROM openEvent)';
  const moments = await selectRows(transaction, 'moment', momentClauses);

  return events.flatMap(({ id, openedAt, saveId, momentId }) => {
    const save = savesById.get(saveId);
    const moment = moments.find(candidate => candidate.id === momentId) ?? null;
    return save ? { id, openedAt, save, moment } : [];
  });
}

export function deleteOpenEvents(executor: SqlExecutor): Promise<void> {
  return executor.run('DELETE FROM openEvent');
}
