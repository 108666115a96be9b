import type { ImportedSave } from '@/types/transfer';
import { parseLink } from '@/utils/links/parseLink';

import type { PackagedSaveV1 } from './packageSchemaV1';

/** Gives `save` and its rows new ids, and derives its duplicate key. */
export function convertPackagedSave(save: PackagedSaveV1, generateId: () => string): ImportedSave {
  const saveId = generateId();
  const assignIds = <Row>(row: Row): Row & { id: string; saveId: string } => ({
    ...row,
    id: generateId(),
    saveId,
  });

  return {
    ...save,
    id: saveId,
    normalizedUrl: parseLink(save.url).normalizedUrl,
    checklistItems: save.checklistItems.map((item, position) => assignIds({ ...item, position })),
    moments: save.moments.map(assignIds),
    attachments: save.attachments.map(assignIds),
    relatedLinks: save.relatedLinks.map(assignIds),
  };
}
