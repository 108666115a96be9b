import { STAGING_DIRECTORY } from '@/constants/directories';
import type { Services } from '@/services/Services';

/** Returns the URI of an unused directory that the next launch deletes. */
export function buildStagingUri({ fileSystem, generateId }: Services): string {
  return `${fileSystem.cacheDirectory}/${STAGING_DIRECTORY}/${generateId()}`;
}

/** Never rejects, because the next launch repeats a deletion that failed. */
export async function deleteStagingDirectory(
  { fileSystem }: Services,
  stagingUri: string
): Promise<void> {
  await Promise.allSettled([fileSystem.deleteDirectory(stagingUri)]);
}

/** Calls `callback` with an unused directory, and deletes the directory afterwards. */
export async function runInStagingDirectory(
  services: Services,
  callback: (stagingUri: string) => Promise<unknown>
): Promise<void> {
  const stagingUri = buildStagingUri(services);
  try {
    await callback(stagingUri);
  } finally {
    await deleteStagingDirectory(services, stagingUri);
  }
}
