import type { TFunction } from 'i18next';
import { z } from 'zod';

/** Trimmed text of at most `maxLength` characters, with a translated error message. */
export function createTextSchema(t: TFunction, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, t('common.tooLong', { count: maxLength }));
}
