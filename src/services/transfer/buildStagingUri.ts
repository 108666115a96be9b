import { STAGING_DIRECTORY } from '@/constants/directories';
import type { Services } from '@/services/Services';

/** Returns the URI of an unused directory that the next launch deletes. */
export function buildStagingUri({ fileSystem, generateId }: Services): string {
  return `${fileSystem.cacheDirectory}/${STAGING_DIRECTORY}/${generateId()}`;
}
