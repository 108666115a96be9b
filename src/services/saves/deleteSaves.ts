import { deleteSaveRows } from '@/database/saveRepository';
import { commitWithFiles } from '@/services/attachments/commitWithFiles';
import type { Services } from '@/services/Services';

/** Deletes the saves with their Try List entries, History, index rows and attachment files. */
export function deleteSaves(services: Services, saveIds: readonly string[]): Promise<void> {
  return commitWithFiles(services, [], transaction => deleteSaveRows(transaction, saveIds));
}
