import { z } from 'zod';

import type { Manifest } from '@/services/transfer/manifest';
import {
  attachmentSchemaV1,
  checklistItemSchemaV1,
  createNameSchemaV1,
  momentSchemaV1,
  relatedLinkSchemaV1,
  saveSchemaV1,
  timestampSchemaV1,
  topicNameSchemaV1,
} from '@/services/transfer/version1Schemas';

/** Matches `3f2a-9c1b`; rejects `a/b` and the empty string. */
const ID_PATTERN = /^[\w-]{1,100}$/;

const id = z.string().regex(ID_PATTERN);
const position = z.int32().min(0);

export const BACKUP_ROW_SCHEMAS_V1 = {
  save: saveSchemaV1.extend({ id }),
  checklistItem: checklistItemSchemaV1.extend({ id, saveId: id, position }),
  moment: momentSchemaV1.extend({ id, saveId: id }),
  attachment: attachmentSchemaV1.extend({ id, saveId: id }),
  relatedLink: relatedLinkSchemaV1.extend({ id, saveId: id }),
  topic: z.object({ id, name: topicNameSchemaV1, position }),
  saveTopic: z.object({ saveId: id, topicId: id }),
  tryList: z.object({
    id,
    name: createNameSchemaV1(60),
    status: z.enum(['Active', 'Paused', 'Completed']),
    resultNote: z.string(),
    createdAt: timestampSchemaV1,
  }),
  tryEntry: z.object({
    id,
    tryListId: id,
    saveId: id,
    outcome: z.enum(['Planned', 'Tried', 'Worked', 'DidntWork', 'Skipped']),
    resultNote: z.string(),
    position,
  }),
  openEvent: z.object({ id, saveId: id, momentId: id.nullable(), openedAt: timestampSchemaV1 }),
  recentSearch: z.object({ text: z.string(), usedAt: timestampSchemaV1 }),
};

/** The rows of `tables` are validated separately, in batches. */
export const backupEnvelopeSchemaV1 = z.object({
  createdAt: timestampSchemaV1,
  tables: z.record(z.string(), z.unknown()),
});

type RowSchemas = typeof BACKUP_ROW_SCHEMAS_V1;

export type BackupTablesV1 = { [Table in keyof RowSchemas]: z.infer<RowSchemas[Table]>[] };

export interface BackupManifestV1 extends Manifest {
  createdAt: number;
  tables: BackupTablesV1;
}
