import type { TFunction } from 'i18next';
import { z } from 'zod';

import { MAX_MOMENT_LABEL_LENGTH } from '@/constants/limits';
import { createTextSchema } from '@/utils/forms/createTextSchema';
import { createSaveContextShape, type SaveContextValues } from '@/utils/forms/saveContextSchema';

export interface AddSaveValues extends SaveContextValues {
  momentLabel: string;
}

export function createAddSaveSchema(t: TFunction): z.ZodType<AddSaveValues, AddSaveValues> {
  return z.object({
    ...createSaveContextShape(t),
    momentLabel: createTextSchema(t, MAX_MOMENT_LABEL_LENGTH),
  });
}
