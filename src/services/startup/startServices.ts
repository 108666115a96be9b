import { STAGING_DIRECTORY } from '@/constants/directories';
import { openDatabase } from '@/database/openDatabase';
import type { PlatformAdapters } from '@/platform/PlatformAdapters';
import { removeOrphanFiles } from '@/services/attachments/removeOrphanFiles';
import type { Services } from '@/services/Services';

/** Opens and migrates the database, then removes files that earlier launches left behind. */
export async function startServices(adapters: PlatformAdapters): Promise<Services> {
  const services = { ...adapters, database: await openDatabase(adapters.sqlDriver) };

  // A failed cleanup must not keep the user from the vault; the next launch repeats it.
  const { fileSystem } = adapters;
  await Promise.allSettled([
    fileSystem.deleteDirectory(`${fileSystem.cacheDirectory}/${STAGING_DIRECTORY}`),
    removeOrphanFiles(services),
  ]);
  return services;
}
