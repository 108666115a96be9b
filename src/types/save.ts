import { z } from 'zod';

import { httpUrlSchema, idSchema, timestampSchema } from './primitives';
import type { Attachment, ChecklistItem, Moment, RelatedLink } from './saveChildren';

export const SOURCE_KINDS = ['youtube', 'instagram', 'tiktok', 'reddit', 'spotify', 'web'] as const;
export const CONTENT_TYPES = ['video', 'article', 'post', 'podcast', 'web'] as const;
export const PURPOSES = ['Learn', 'Try', 'Reference', 'Inspiration', 'Fun'] as const;
export const VIEW_STATUSES = ['Unviewed', 'Viewed'] as const;

export type SourceKind = (typeof SOURCE_KINDS)[number];
export type ContentType = (typeof CONTENT_TYPES)[number];
export type Purpose = (typeof PURPOSES)[number];
export type ViewStatus = (typeof VIEW_STATUSES)[number];

export const saveSchema = z.object({
  id: idSchema,
  /** The link as shared. This is the only URL that is ever opened or fetched. */
  url: httpUrlSchema,
  /** Duplicate key of `url`. */
  normalizedUrl: z.string(),
  /** Duplicate key of the URL that `url` redirects to, when it differs from `normalizedUrl`. */
  resolvedNormalizedUrl: z.string().nullable(),
  sourceKind: z.enum(SOURCE_KINDS),
  contentType: z.enum(CONTENT_TYPES),
  originalTitle: z.string().nullable(),
  creator: z.string().nullable(),
  imageUrl: httpUrlSchema.nullable(),
  personalTitle: z.string().nullable(),
  note: z.string(),
  takeaway: z.string(),
  purpose: z.enum(PURPOSES).nullable(),
  favourite: z.boolean(),
  viewStatus: z.enum(VIEW_STATUSES),
  archived: z.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type Save = z.infer<typeof saveSchema>;

export type SaveReference = Pick<Save, 'id' | 'url'>;

/** A save with every row that it owns. Moments are sorted by time, checklist items by position. */
export interface SaveAggregate extends Save {
  moments: Moment[];
  checklistItems: ChecklistItem[];
  attachments: Attachment[];
  relatedLinks: RelatedLink[];
  topicIds: string[];
}

/** The fields that identify a save on screen: its title, source and image. */
export type SaveHeadline = Pick<
  Save,
  'url' | 'sourceKind' | 'contentType' | 'originalTitle' | 'personalTitle' | 'creator' | 'imageUrl'
>;

/** What a list shows of a save. It omits `note` and `takeaway`, which can be long. */
export interface SaveSummary
  extends
    SaveHeadline,
    Pick<Save, 'id' | 'purpose' | 'favourite' | 'viewStatus' | 'archived' | 'createdAt'> {
  /** The start of the takeaway, else of the note; empty when the save has neither. */
  excerpt: string;
  momentCount: number;
  checklistItemCount: number;
  doneChecklistItemCount: number;
}
