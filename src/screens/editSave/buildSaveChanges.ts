import type { SaveChanges } from '@/services/saves/editSave';
import type { SaveAggregate } from '@/types/save';
import type { ChecklistItem, Moment, RelatedLink } from '@/types/saveChildren';
import { parseSharedText } from '@/utils/links/parseSharedText';
import { parseTimestamp } from '@/utils/time/parseTimestamp';

import { type EditSaveValues, normalizeFormValues } from './editSaveValues';

/** Converts the validated `values` of a form that was opened on `initialSave`. */
export function buildSaveChanges(
  initialSave: SaveAggregate,
  values: EditSaveValues,
  generateId: () => string
): SaveChanges {
  const { personalTitle, contentType, moments, steps, relatedLinks, ...otherValues } =
    normalizeFormValues(values);
  const buildRowIds = (storedId: string | null): { id: string; saveId: string } => ({
    id: storedId ?? generateId(),
    saveId: initialSave.id,
  });

  return {
    ...otherValues,
    ...(contentType && { contentType }),
    personalTitle: personalTitle || null,
    moments: moments.flatMap(({ storedId, time, label }): Moment[] => {
      const seconds = parseTimestamp(time);
      if (seconds === null) return [];

      const fromLink = initialSave.moments.some(
        moment => moment.fromLink && moment.id === storedId && moment.seconds === seconds
      );
      return [{ ...buildRowIds(storedId), seconds, label, fromLink }];
    }),
    checklistItems: steps.map(({ storedId, text, done }, position): ChecklistItem => ({
      ...buildRowIds(storedId),
      text,
      done,
      position,
    })),
    relatedLinks: relatedLinks.flatMap(({ storedId, url, label }): RelatedLink[] => {
      const result = parseSharedText(url);
      if (result.kind === 'error') return [];

      return [{ ...buildRowIds(storedId), url: result.links[0].url, label: label || null }];
    }),
  };
}
