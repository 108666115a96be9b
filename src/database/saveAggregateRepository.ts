import type { SaveAggregate } from '@/types/save';
import type { SqlExecutor } from '@/types/sql';
import { groupByKey } from '@/utils/collections/groupByKey';

import { IN_JSON_ARRAY, insertRows, selectRows, upsertRows } from './rows';
import { reindexSaves } from './searchIndex';
import type { TableRow } from './tables';

type ChildTable = 'moment' | 'checklistItem' | 'attachment' | 'relatedLink';

async function selectChildRows<Table extends ChildTable | 'saveTopic'>(
  executor: SqlExecutor,
  table: Table,
  saveIdsJson: string,
  orderColumn: string
): Promise<Map<string, TableRow<Table>[]>> {
  const clauses = `WHERE saveId ${IN_JSON_ARRAY} ORDER BY saveId, ${orderColumn}`;
  const rows = await selectRows(executor, table, clauses, [saveIdsJson]);
  return groupByKey(rows, row => row.saveId);
}

/** Upserts instead of rewriting, so that History keeps its references to unchanged moments. */
async function replaceChildRows<Table extends ChildTable>(
  transaction: SqlExecutor,
  table: Table,
  saveIdsJson: string,
  rows: readonly TableRow<Table>[]
): Promise<void> {
  await transaction.run(
    `DELETE FROM ${table} WHERE saveId ${IN_JSON_ARRAY} AND id NOT ${IN_JSON_ARRAY}`,
    [saveIdsJson, JSON.stringify(rows.map(row => row.id))]
  );
  await upsertRows(transaction, table, rows);
}

/** Returns the saves with `saveIds`, newest first. Unknown ids are skipped. */
export async function listSaveAggregates(
  transaction: SqlExecutor,
  saveIds: readonly string[]
): Promise<SaveAggregate[]> {
  const idsJson = JSON.stringify(saveIds);
  const clauses = `WHERE id ${IN_JSON_ARRAY} ORDER BY createdAt DESC, id DESC`;
  const saves = await selectRows(transaction, 'save', clauses, [idsJson]);
  const moments = await selectChildRows(transaction, 'moment', idsJson, 'seconds');
  const checklistItems = await selectChildRows(transaction, 'checklistItem', idsJson, 'position');
  const attachments = await selectChildRows(transaction, 'attachment', idsJson, 'rowid');
  const relatedLinks = await selectChildRows(transaction, 'relatedLink', idsJson, 'rowid');
  const memberships = await selectChildRows(transaction, 'saveTopic', idsJson, 'topicId');

  return saves.map(save => ({
    ...save,
    moments: moments.get(save.id) ?? [],
    checklistItems: checklistItems.get(save.id) ?? [],
    attachments: attachments.get(save.id) ?? [],
    relatedLinks: relatedLinks.get(save.id) ?? [],
    topicIds: memberships.get(save.id)?.map(membership => membership.topicId) ?? [],
  }));
}

export async function findSaveAggregate(
  transaction: SqlExecutor,
  saveId: string
): Promise<SaveAggregate | null> {
  const [save = null] = await listSaveAggregates(transaction, [saveId]);
  return save;
}

/** Stores `saves`, new or existing, so that their rows and index entries equal the given values. */
export async function writeSaveAggregates(
  transaction: SqlExecutor,
  saves: readonly SaveAggregate[]
): Promise<void> {
  const saveIds = saves.map(save => save.id);
  const idsJson = JSON.stringify(saveIds);
  const moments = saves.flatMap(save => save.moments);
  const checklistItems = saves.flatMap(save => save.checklistItems);
  const attachments = saves.flatMap(save => save.attachments);
  const relatedLinks = saves.flatMap(save => save.relatedLinks);
  const memberships = saves.flatMap(save =>
    save.topicIds.map(topicId => ({ saveId: save.id, topicId }))
  );

  await upsertRows(transaction, 'save', saves);
  await replaceChildRows(transaction, 'moment', idsJson, moments);
  await replaceChildRows(transaction, 'checklistItem', idsJson, checklistItems);
  await replaceChildRows(transaction, 'attachment', idsJson, attachments);
  await replaceChildRows(transaction, 'relatedLink', idsJson, relatedLinks);
  await transaction.run(`DELETE FROM saveTopic WHERE saveId ${IN_JSON_ARRAY}`, [idsJson]);
  await insertRows(transaction, 'saveTopic', memberships);
  await reindexSaves(transaction, saveIds);
}
