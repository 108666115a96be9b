// The parts that version 1 of the package and backup formats share. They repeat the entities'
// fields and limits on purpose: a change to an entity must fail the type check, not alter a format.
import { z } from 'zod';

import { isHttpUrl } from '@/utils/links/isHttpUrl';

/** Matches `attachments/3f2a-9c1b.jpg`; rejects `attachments/../vault.db`. */
const FILE_PATH_PATTERN = /^attachments\/[\w-]{1,100}(\.\w{1,100})?$/;

/** Matches half of a surrogate pair, such as `\uD83C`, which is longer once stored as UTF-8. */
const LONE_SURROGATE_PATTERN = /\p{Cs}/u;

const MAX_FILE_BYTES = 25 * 1024 * 1024;

/** The largest value that `new Date()` accepts. */
const MAX_TIMESTAMP_MS = 8.64e15;

function createBoundedTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .refine(text => !LONE_SURROGATE_PATTERN.test(text));
}

export function createNameSchemaV1(maxLength: number): z.ZodString {
  return createBoundedTextSchema(maxLength).refine(name => name.trim() !== '');
}

const urlSchema = z.string().refine(isHttpUrl);
const filePathSchema = z.string().regex(FILE_PATH_PATTERN);
const fileSizeSchema = z.int().min(0).max(MAX_FILE_BYTES);

export const timestampSchemaV1 = z.int().min(0).max(MAX_TIMESTAMP_MS);
export const topicNameSchemaV1 = createNameSchemaV1(40);
export const fileSchemaV1 = z.object({ path: filePathSchema, bytes: fileSizeSchema });

/** It has no `normalizedUrl`, which a reader derives from `url`. */
export const saveSchemaV1 = z.object({
  url: urlSchema,
  resolvedNormalizedUrl: z.string().nullable(),
  sourceKind: z.enum(['youtube', 'instagram', 'tiktok', 'reddit', 'spotify', 'web']),
  contentType: z.enum(['video', 'article', 'post', 'podcast', 'web']),
  originalTitle: z.string().nullable(),
  creator: z.string().nullable(),
  imageUrl: urlSchema.nullable(),
  personalTitle: z.string().nullable(),
  note: z.string(),
  takeaway: z.string(),
  purpose: z.enum(['Learn', 'Try', 'Reference', 'Inspiration', 'Fun']).nullable(),
  favourite: z.boolean(),
  viewStatus: z.enum(['Unviewed', 'Viewed']),
  archived: z.boolean(),
  createdAt: timestampSchemaV1,
  updatedAt: timestampSchemaV1,
});

export const checklistItemSchemaV1 = z.object({
  text: createBoundedTextSchema(200),
  done: z.boolean(),
});

export const momentSchemaV1 = z.object({
  label: createBoundedTextSchema(80),
  seconds: z.int().min(0),
  fromLink: z.boolean(),
});

export const attachmentSchemaV1 = z.object({
  kind: z.enum(['image', 'file']),
  /** The path of the attachment's entry in the archive. */
  localPath: filePathSchema,
  mime: z.string(),
  bytes: fileSizeSchema,
  name: z.string(),
});

export const relatedLinkSchemaV1 = z.object({ url: urlSchema, label: z.string().nullable() });
