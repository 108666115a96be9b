import { selectValues } from '@/database/rows';

import type { TestDevice } from './createTestDevice';

/** Returns the folded words that one column of the search index holds for `saveId`. */
export async function getIndexedText(device: TestDevice, saveId: string, columnName: string) {
  const [text] = await selectValues<string>(
    device.database,
    `SELECT trim(${columnName}) AS value FROM saveSearch
     WHERE rowid = (SELECT searchRowId FROM save WHERE id = ?)`,
    [saveId]
  );
  return text;
}
