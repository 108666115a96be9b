import { z } from 'zod';

import { openEventSchema, recentSearchSchema } from '@/types/activity';
import { saveSchema } from '@/types/save';
import {
  attachmentSchema,
  checklistItemSchema,
  momentSchema,
  relatedLinkSchema,
} from '@/types/saveChildren';
import { saveTopicSchema, topicSchema } from '@/types/topic';
import { tryEntrySchema, tryListSchema } from '@/types/tryList';

const TABLE_SCHEMAS = {
  save: saveSchema,
  checklistItem: checklistItemSchema,
  moment: momentSchema,
  attachment: attachmentSchema,
  relatedLink: relatedLinkSchema,
  topic: topicSchema.extend({ nameKey: z.string() }),
  saveTopic: saveTopicSchema,
  tryList: tryListSchema,
  tryEntry: tryEntrySchema,
  openEvent: openEventSchema,
  recentSearch: recentSearchSchema,
};

export type TableName = keyof typeof TABLE_SCHEMAS;
export type TableRow<Table extends TableName> = z.infer<(typeof TABLE_SCHEMAS)[Table]>;

export function getColumnNames(table: TableName): string[] {
  return Object.keys(TABLE_SCHEMAS[table].shape);
}

/** Returns the columns that SQLite stores as 0 or 1. */
export function getBooleanColumnNames(table: TableName): string[] {
  return Object.entries(TABLE_SCHEMAS[table].shape)
    .filter(([, schema]) => schema instanceof z.ZodBoolean)
    .map(([columnName]) => columnName);
}
