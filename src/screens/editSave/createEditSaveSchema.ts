import type { TFunction } from 'i18next';
import { z } from 'zod';

import {
  MAX_CHECKLIST_TEXT_LENGTH,
  MAX_LINK_LABEL_LENGTH,
  MAX_MOMENT_LABEL_LENGTH,
  MAX_NOTE_LENGTH,
} from '@/constants/limits';
import { CONTENT_TYPES } from '@/types/save';
import { attachmentSchema } from '@/types/saveChildren';
import { createTextSchema } from '@/utils/forms/createTextSchema';
import { getSharedTextErrorMessage } from '@/utils/forms/getSharedTextErrorMessage';
import { createSaveContextShape } from '@/utils/forms/saveContextSchema';
import { parseSharedText } from '@/utils/links/parseSharedText';
import { parseTimestamp } from '@/utils/time/parseTimestamp';

import { type EditSaveValues, hasText } from './editSaveValues';

/** Matches `12:75` and `1:02:60`; rejects `12:48`. */
const SECONDS_OUT_OF_RANGE_PATTERN = /\d:[6-9]\d$/;

function getTimeError(t: TFunction, time: string): string | null {
  if (parseTimestamp(time) !== null) return null;
  return t(SECONDS_OUT_OF_RANGE_PATTERN.test(time) ? 'edit.secondsOutOfRange' : 'edit.invalidTime');
}

function getUrlError(t: TFunction, url: string): string | null {
  const result = parseSharedText(url);
  if (result.kind === 'error') return getSharedTextErrorMessage(t, result.reason);
  return result.links.length > 1 ? t('edit.severalLinks') : null;
}

/** A wholly blank row is valid, because `normalizeFormValues` drops it. */
export function createEditSaveSchema(t: TFunction): z.ZodType<EditSaveValues, EditSaveValues> {
  const rowSchema = z.object({ storedId: z.string().nullable() });

  const momentSchema = rowSchema
    .extend({ time: z.string().trim(), label: createTextSchema(t, MAX_MOMENT_LABEL_LENGTH) })
    .superRefine(({ time, label }, context) => {
      const message = hasText(time, label) && getTimeError(t, time);
      if (message) context.addIssue({ code: 'custom', path: ['time'], message });
    });

  const stepSchema = rowSchema.extend({
    text: createTextSchema(t, MAX_CHECKLIST_TEXT_LENGTH),
    done: z.boolean(),
  });

  const relatedLinkSchema = rowSchema
    .extend({ url: z.string(), label: createTextSchema(t, MAX_LINK_LABEL_LENGTH) })
    .superRefine(({ url, label }, context) => {
      const message = hasText(url, label) && getUrlError(t, url);
      if (message) context.addIssue({ code: 'custom', path: ['url'], message });
    });

  return z.object({
    ...createSaveContextShape(t),
    takeaway: createTextSchema(t, MAX_NOTE_LENGTH),
    contentType: z.enum(CONTENT_TYPES).nullable(),
    moments: z.array(momentSchema),
    steps: z.array(stepSchema),
    stepOrder: z.array(z.int()),
    attachments: z.array(attachmentSchema.extend({ stagedUri: z.string().optional() })),
    relatedLinks: z.array(relatedLinkSchema),
  });
}
