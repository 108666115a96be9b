import type { SqlExecutor } from '@/types/sql';

import { selectValues } from './rows';

export function listAttachmentPaths(executor: SqlExecutor): Promise<string[]> {
  return selectValues<string>(executor, 'SELECT localPath AS value FROM attachment');
}
