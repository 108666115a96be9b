import { ATTACHMENT_DIRECTORY } from '@/constants/directories';
import { deleteAllRows } from '@/database/deleteAllRows';
import { openDatabase } from '@/database/openDatabase';
import type { PlatformAdapters } from '@/platform/PlatformAdapters';
import { APP_STATE_STORAGE_KEY } from '@/store/appStateStore';
import type { Database } from '@/types/sql';

/** Leaves what a new install has, and returns the empty database. The store's purchase remains. */
export async function eraseAppData({
  sqlDriver,
  fileSystem,
  keyValueStorage,
}: PlatformAdapters): Promise<Database> {
  const database = await openDatabase(sqlDriver);
  await database.runInTransaction(deleteAllRows);
  await fileSystem.deleteDirectory(`${fileSystem.documentDirectory}/${ATTACHMENT_DIRECTORY}`);
  await keyValueStorage.setItem(APP_STATE_STORAGE_KEY, '{}');
  return database;
}
