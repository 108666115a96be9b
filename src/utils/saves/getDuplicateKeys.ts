import type { Save } from '@/types/save';

export type DuplicateKeyFields = Pick<Save, 'normalizedUrl' | 'resolvedNormalizedUrl'>;

/** Two saves are duplicates when they have one of these keys in common. */
export function getDuplicateKeys(save: DuplicateKeyFields): string[] {
  return save.resolvedNormalizedUrl === null
    ? [save.normalizedUrl]
    : [save.normalizedUrl, save.resolvedNormalizedUrl];
}
