import type { SqlExecutor } from '@/types/sql';
import type { Topic } from '@/types/topic';
import type { ContentCounts } from '@/types/transfer';

import { deleteAllRows } from './deleteAllRows';
import { countRows, insertRows, selectRows } from './rows';
import type { TableName, TableRow } from './tables';
import { insertTopics } from './topicRepository';

/** The rows of every table. A Topic's `nameKey` and the search index are derived from them. */
type VaultTables = {
  [Table in TableName]: Table extends 'topic' ? Topic[] : TableRow<Table>[];
};

/** Attachments and related links are shown in insertion order, which a restore must keep. */
const INSERTION_ORDER = 'ORDER BY rowid';

export async function countVaultContent(executor: SqlExecutor): Promise<ContentCounts> {
  return {
    saveCount: await countRows(executor, 'save'),
    topicCount: await countRows(executor, 'topic'),
    attachmentCount: await countRows(executor, 'attachment'),
  };
}

export async function selectAllTables(transaction: SqlExecutor): Promise<VaultTables> {
  const topics = await selectRows(transaction, 'topic', INSERTION_ORDER);
  return {
    save: await selectRows(transaction, 'save', INSERTION_ORDER),
    checklistItem: await selectRows(transaction, 'checklistItem', INSERTION_ORDER),
    moment: await selectRows(transaction, 'moment', INSERTION_ORDER),
    attachment: await selectRows(transaction, 'attachment', INSERTION_ORDER),
    relatedLink: await selectRows(transaction, 'relatedLink', INSERTION_ORDER),
    topic: topics.map(({ nameKey, ...topic }) => topic),
    saveTopic: await selectRows(transaction, 'saveTopic'),
    tryList: await selectRows(transaction, 'tryList', INSERTION_ORDER),
    tryEntry: await selectRows(transaction, 'tryEntry', INSERTION_ORDER),
    openEvent: await selectRows(transaction, 'openEvent', INSERTION_ORDER),
    recentSearch: await selectRows(transaction, 'recentSearch', INSERTION_ORDER),
  };
}

/** Replaces every row with those of `tables`. The caller must then reindex every save. */
export async function replaceAllTables(
  transaction: SqlExecutor,
  tables: VaultTables
): Promise<void> {
  await deleteAllRows(transaction);
  await insertRows(transaction, 'save', tables.save);
  await insertRows(transaction, 'checklistItem', tables.checklistItem);
  await insertRows(transaction, 'moment', tables.moment);
  await insertRows(transaction, 'attachment', tables.attachment);
  await insertRows(transaction, 'relatedLink', tables.relatedLink);
  await insertTopics(transaction, tables.topic);
  await insertRows(transaction, 'saveTopic', tables.saveTopic);
  await insertRows(transaction, 'tryList', tables.tryList);
  await insertRows(transaction, 'tryEntry', tables.tryEntry);
  await insertRows(transaction, 'openEvent', tables.openEvent);
  await insertRows(transaction, 'recentSearch', tables.recentSearch);
}
