import { getAttachmentUri } from '@/services/attachments/attachmentPaths';

import type { TestDevice } from './createTestDevice';

type Row = Record<string, unknown>;

const SELECT_TABLES = `
  SELECT name, wr AS isWithoutRowId FROM pragma_table_list
  WHERE schema = 'main' AND type IN ('table', 'virtual') AND name NOT LIKE 'sqlite_%'`;

/**
 * Returns the rows of every table that SQLite lists, in storage order, and the attachment file
 * count. A restore assigns `searchRowId` and `localPath` anew, so the file's content replaces them.
 */
export async function snapshotVault({ database, fileSystem }: TestDevice) {
  const readFileHex = (localPath: unknown) => {
    const bytes = fileSystem.files.get(getAttachmentUri(fileSystem, String(localPath)));
    return bytes && Buffer.from(bytes).toString('hex');
  };

  const tables: Record<string, Row[]> = {};
  for (const { name, isWithoutRowId } of await database.selectAll<Row>(SELECT_TABLES)) {
    const order = isWithoutRowId ? '' : 'ORDER BY rowid';
    const rows = await database.selectAll<Row>(`SELECT * FROM ${name} ${order}`);
    tables[String(name)] = rows.map(({ searchRowId, localPath, ...row }) =>
      localPath ? { ...row, fileHex: readFileHex(localPath) } : row
    );
  }
  const fileCount = fileSystem.listFileUris(getAttachmentUri(fileSystem, 'attachments')).length;
  return { tables, fileCount };
}
