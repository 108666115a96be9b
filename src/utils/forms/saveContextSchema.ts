import type { TFunction } from 'i18next';
import { z } from 'zod';

import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '@/constants/limits';
import { type Purpose, PURPOSES } from '@/types/save';

import { createTextSchema } from './createTextSchema';

/** The form values that capturing and editing have in common. */
export interface SaveContextValues {
  personalTitle: string;
  note: string;
  purpose: Purpose | null;
  topicIds: string[];
}

type FieldSchemas<Values> = { [Name in keyof Values]: z.ZodType<Values[Name], Values[Name]> };

export function createSaveContextShape(t: TFunction): FieldSchemas<SaveContextValues> {
  return {
    personalTitle: createTextSchema(t, MAX_TITLE_LENGTH),
    note: createTextSchema(t, MAX_NOTE_LENGTH),
    purpose: z.enum(PURPOSES).nullable(),
    topicIds: z.array(z.string()),
  };
}
