import { z } from 'zod';

import { MAX_TRY_LIST_NAME_LENGTH } from '@/constants/limits';

import { idSchema, positionSchema, timestampSchema } from './primitives';
import type { SaveHeadline } from './save';

export const TRY_LIST_STATUSES = ['Active', 'Paused', 'Completed'] as const;
export const OUTCOMES = ['Planned', 'Tried', 'Worked', 'DidntWork', 'Skipped'] as const;

export type TryListStatus = (typeof TRY_LIST_STATUSES)[number];
export type Outcome = (typeof OUTCOMES)[number];

export const tryListSchema = z.object({
  id: idSchema,
  name: z.string().trim().min(1).max(MAX_TRY_LIST_NAME_LENGTH),
  status: z.enum(TRY_LIST_STATUSES),
  resultNote: z.string(),
  createdAt: timestampSchema,
});

export const tryEntrySchema = z.object({
  id: idSchema,
  tryListId: idSchema,
  saveId: idSchema,
  outcome: z.enum(OUTCOMES),
  resultNote: z.string(),
  position: positionSchema,
});

export type TryList = z.infer<typeof tryListSchema>;
export type TryEntry = z.infer<typeof tryEntrySchema>;

export type OutcomeCounts = Record<Outcome, number>;

export interface TryListSummary extends TryList {
  outcomeCounts: OutcomeCounts;
  /** The saves of the first entries. */
  coverSaves: Pick<SaveHeadline, 'imageUrl' | 'sourceKind'>[];
}

/** An entry joined with its save, whose fields it never copies. */
export interface TryEntrySummary extends TryEntry, SaveHeadline {
  /** The start of the save's note, else of its takeaway. */
  excerpt: string;
}

/** An entry as its save shows it. */
export interface TryListMembership extends TryEntry {
  tryListName: string;
}

export interface TryListContent {
  tryList: TryListSummary;
  entries: TryEntrySummary[];
}
