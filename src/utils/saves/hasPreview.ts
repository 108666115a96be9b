import type { Save } from '@/types/save';

export function hasPreview(save: Pick<Save, 'originalTitle' | 'imageUrl'>): boolean {
  return save.originalTitle !== null || save.imageUrl !== null;
}
