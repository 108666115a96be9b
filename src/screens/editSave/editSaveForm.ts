import type { TFunction } from 'i18next';
import { z } from 'zod';

import { MAX_MOMENT_LABEL_LENGTH } from '@/constants/limits';
import { CONTENT_TYPES, type ContentType, type SaveAggregate } from '@/types/save';
import { createTextSchema } from '@/utils/forms/createTextSchema';
import { createSaveContextShape, type SaveContextValues } from '@/utils/forms/saveContextSchema';
import { formatTimestamp } from '@/utils/time/formatTimestamp';
import { parseTimestamp } from '@/utils/time/parseTimestamp';

interface MomentValues {
  /** Not named `id`, which useFieldArray overwrites with its own row key. */
  momentId: string;
  time: string;
  label: string;
  fromLink: boolean;
}

export interface EditSaveValues extends SaveContextValues {
  contentType: ContentType;
  moments: MomentValues[];
}

export function createEditSaveSchema(t: TFunction): z.ZodType<EditSaveValues, EditSaveValues> {
  const momentSchema = z.object({
    momentId: z.string(),
    time: z.string().refine(time => parseTimestamp(time) !== null, t('edit.invalidTime')),
    label: createTextSchema(t, MAX_MOMENT_LABEL_LENGTH),
    fromLink: z.boolean(),
  });

  return z.object({
    ...createSaveContextShape(t),
    contentType: z.enum(CONTENT_TYPES),
    moments: z.array(momentSchema),
  });
}

export function buildFormValues(save: SaveAggregate): EditSaveValues {
  return {
    personalTitle: save.personalTitle ?? '',
    note: save.note,
    purpose: save.purpose,
    topicIds: save.topicIds,
    contentType: save.contentType,
    moments: save.moments.map(({ id, seconds, label, fromLink }) => ({
      momentId: id,
      time: formatTimestamp(seconds),
      label,
      fromLink,
    })),
  };
}

export function buildSaveChanges(saveId: string, values: EditSaveValues): Partial<SaveAggregate> {
  return {
    ...values,
    personalTitle: values.personalTitle || null,
    moments: values.moments.flatMap(({ momentId, time, label, fromLink }) => {
      const seconds = parseTimestamp(time);
      return seconds === null ? [] : [{ id: momentId, saveId, seconds, label, fromLink }];
    }),
  };
}
