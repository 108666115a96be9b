import { z } from 'zod';

import type { Manifest } from '@/services/transfer/manifest';
import {
  attachmentSchemaV1,
  checklistItemSchemaV1,
  momentSchemaV1,
  relatedLinkSchemaV1,
  saveSchemaV1,
  topicNameSchemaV1,
} from '@/services/transfer/version1Schemas';

/** A package has no ids: rows are nested in their save, in display order. */
export const packagedSaveSchemaV1 = saveSchemaV1.extend({
  topicNames: z.array(topicNameSchemaV1),
  checklistItems: z.array(checklistItemSchemaV1),
  moments: z.array(momentSchemaV1),
  attachments: z.array(attachmentSchemaV1),
  relatedLinks: z.array(relatedLinkSchemaV1),
});

export type PackagedSaveV1 = z.infer<typeof packagedSaveSchemaV1>;

export interface PackageManifestV1 extends Manifest {
  saves: PackagedSaveV1[];
}
