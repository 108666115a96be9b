import type { TFunction } from 'i18next';

export function formatSaveCount(t: TFunction, saveCount: number): string {
  return saveCount === 0 ? t('saves.noSaves') : t('saves.count', { count: saveCount });
}
