import type { z } from 'zod';

import {
  assertReferences,
  assertUnique,
  parseManifestRows,
} from '@/services/transfer/manifestValidation';
import type { ReportProgress } from '@/types/task';
import { buildTopicKey } from '@/utils/text/buildTopicKey';

import { BACKUP_ROW_SCHEMAS_V1, type BackupTablesV1 } from './backupSchemaV1';

const SAVE_CHILD_TABLES = [
  'checklistItem',
  'moment',
  'attachment',
  'relatedLink',
  'tryEntry',
  'openEvent',
] as const;

const TABLES_WITH_ID = ['save', 'topic', 'tryList', ...SAVE_CHILD_TABLES] as const;

function collectIds(rows: readonly { id: string }[]): Set<string> {
  return new Set(rows.map(row => row.id));
}

function assertUniqueKeys(tables: BackupTablesV1): void {
  const topicKeys = tables.topic.map(topic => ({ nameKey: buildTopicKey(topic.name) }));
  for (const table of TABLES_WITH_ID) assertUnique<{ id: string }>(tables[table], 'id');
  assertUnique(topicKeys, 'nameKey');
  assertUnique(tables.attachment, 'localPath');
  assertUnique(tables.saveTopic, 'saveId', 'topicId');
  assertUnique(tables.tryEntry, 'tryListId', 'saveId');
  assertUnique(tables.recentSearch, 'text');
}

function assertForeignKeys(tables: BackupTablesV1): void {
  const saveIds = collectIds(tables.save);
  for (const table of SAVE_CHILD_TABLES) assertReferences(tables[table], 'saveId', saveIds);
  assertReferences(tables.saveTopic, 'saveId', saveIds);
  assertReferences(tables.saveTopic, 'topicId', collectIds(tables.topic));
  assertReferences(tables.tryEntry, 'tryListId', collectIds(tables.tryList));
  assertReferences(tables.openEvent, 'momentId', collectIds(tables.moment));
}

/** Validates every row, and the constraints that the database would enforce only on restore. */
export async function parseBackupTables(
  rowsByTable: Record<string, unknown>,
  reportProgress: ReportProgress
): Promise<BackupTablesV1> {
  const schemas = BACKUP_ROW_SCHEMAS_V1;
  const parseRows = <Row>(schema: z.ZodType<Row>, rows: unknown): Promise<Row[]> =>
    parseManifestRows(schema, rows, reportProgress);

  const tables = {
    save: await parseRows(schemas.save, rowsByTable.save),
    checklistItem: await parseRows(schemas.checklistItem, rowsByTable.checklistItem),
    moment: await parseRows(schemas.moment, rowsByTable.moment),
    attachment: await parseRows(schemas.attachment, rowsByTable.attachment),
    relatedLink: await parseRows(schemas.relatedLink, rowsByTable.relatedLink),
    topic: await parseRows(schemas.topic, rowsByTable.topic),
    saveTopic: await parseRows(schemas.saveTopic, rowsByTable.saveTopic),
    tryList: await parseRows(schemas.tryList, rowsByTable.tryList),
    tryEntry: await parseRows(schemas.tryEntry, rowsByTable.tryEntry),
    openEvent: await parseRows(schemas.openEvent, rowsByTable.openEvent),
    recentSearch: await parseRows(schemas.recentSearch, rowsByTable.recentSearch),
  };
  assertUniqueKeys(tables);
  assertForeignKeys(tables);
  return tables;
}
