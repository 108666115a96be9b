import { z } from 'zod';

import { ATTACHMENT_DIRECTORY } from '@/constants/directories';
import {
  MAX_ATTACHMENT_BYTES,
  MAX_CHECKLIST_TEXT_LENGTH,
  MAX_MOMENT_LABEL_LENGTH,
} from '@/constants/limits';

import { httpUrlSchema, idSchema, positionSchema } from './primitives';

/** Matches `attachments/3f2a-9c1b.jpg`; rejects `attachments/../vault.db`. */
const ATTACHMENT_PATH_PATTERN = new RegExp(`^${ATTACHMENT_DIRECTORY}/[\\w-]+(\\.\\w+)?$`);

export const checklistItemSchema = z.object({
  id: idSchema,
  saveId: idSchema,
  text: z.string().max(MAX_CHECKLIST_TEXT_LENGTH),
  done: z.boolean(),
  position: positionSchema,
});

export const momentSchema = z.object({
  id: idSchema,
  saveId: idSchema,
  label: z.string().max(MAX_MOMENT_LABEL_LENGTH),
  seconds: z.int().min(0),
  /** True when the time came from the shared link. */
  fromLink: z.boolean(),
});

export const attachmentSchema = z.object({
  id: idSchema,
  saveId: idSchema,
  kind: z.enum(['image', 'file']),
  /** Relative to the document directory, whose absolute path can change between launches. */
  localPath: z.string().regex(ATTACHMENT_PATH_PATTERN),
  mime: z.string(),
  bytes: z.int().min(0).max(MAX_ATTACHMENT_BYTES),
  name: z.string(),
});

export const relatedLinkSchema = z.object({
  id: idSchema,
  saveId: idSchema,
  url: httpUrlSchema,
  label: z.string().nullable(),
});

export type ChecklistItem = z.infer<typeof checklistItemSchema>;
export type Moment = z.infer<typeof momentSchema>;
export type Attachment = z.infer<typeof attachmentSchema>;
export type RelatedLink = z.infer<typeof relatedLinkSchema>;
