import type { FieldPath } from 'react-hook-form';

import type { EditSection } from '@/types/navigation';
import type { SaveAggregate } from '@/types/save';

import {
  BLANK_MOMENT,
  BLANK_RELATED_LINK,
  BLANK_STEP,
  type EditSaveValues,
} from './editSaveValues';

interface PreparedSection {
  defaultValues: EditSaveValues;
  focusedFieldName?: FieldPath<EditSaveValues>;
}

/** Returns the field that `section` opens on, and adds a blank row for it where it is a list. */
export function prepareSection(
  values: EditSaveValues,
  section: EditSection | undefined
): PreparedSection {
  const { moments, steps, stepOrder, relatedLinks } = values;

  switch (section) {
    case 'takeaway':
    case 'note':
      return { defaultValues: values, focusedFieldName: section };
    case 'moments':
      return {
        defaultValues: { ...values, moments: [...moments, BLANK_MOMENT] },
        focusedFieldName: `moments.${moments.length}.time`,
      };
    case 'checklist':
      return {
        defaultValues: {
          ...values,
          steps: [...steps, BLANK_STEP],
          stepOrder: [...stepOrder, steps.length],
        },
        focusedFieldName: `steps.${steps.length}.text`,
      };
    case 'relatedLinks':
      return {
        defaultValues: { ...values, relatedLinks: [...relatedLinks, BLANK_RELATED_LINK] },
        focusedFieldName: `relatedLinks.${relatedLinks.length}.url`,
      };
    default:
      return { defaultValues: values };
  }
}

/** Returns the label field of the moment that `mergedSave` has and `storedSave` lacks. */
export function findNewMomentField(
  storedSave: SaveAggregate,
  mergedSave: SaveAggregate
): FieldPath<EditSaveValues> | undefined {
  const storedIds = new Set(storedSave.moments.map(({ id }) => id));
  const index = mergedSave.moments.findIndex(({ id }) => !storedIds.has(id));
  return index === -1 ? undefined : `moments.${index}.label`;
}
