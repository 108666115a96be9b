import type { DraftAttachment } from '@/services/attachments/stageAttachments';
import type { ContentType, SaveAggregate } from '@/types/save';
import type { SaveContextValues } from '@/utils/forms/saveContextSchema';
import { formatTimestamp } from '@/utils/time/formatTimestamp';

interface RowValues {
  /** Null for a new row. Not named `id`, which useFieldArray overwrites with its own key. */
  storedId: string | null;
}

export interface MomentValues extends RowValues {
  time: string;
  label: string;
}

interface StepValues extends RowValues {
  text: string;
  done: boolean;
}

interface RelatedLinkValues extends RowValues {
  url: string;
  label: string;
}

export interface EditSaveValues extends SaveContextValues {
  takeaway: string;
  /** Null keeps the stored type, which a preview can refine while the form is open. */
  contentType: ContentType | null;
  moments: MomentValues[];
  /**
   * Append-only, so that a step's field name never changes. Sortable rows render one commit after
   * their parent, and a row with a stale name would register a removed field again.
   */
  steps: StepValues[];
  /** The indexes in `steps` of the visible rows, from top to bottom. */
  stepOrder: number[];
  attachments: DraftAttachment[];
  relatedLinks: RelatedLinkValues[];
}

export const BLANK_MOMENT: MomentValues = { storedId: null, time: '', label: '' };
export const BLANK_STEP: StepValues = { storedId: null, text: '', done: false };
export const BLANK_RELATED_LINK: RelatedLinkValues = { storedId: null, url: '', label: '' };

export function hasText(...texts: string[]): boolean {
  return texts.some(text => text.trim() !== '');
}

export function buildFormValues(save: SaveAggregate): EditSaveValues {
  return {
    personalTitle: save.personalTitle ?? '',
    takeaway: save.takeaway,
    note: save.note,
    purpose: save.purpose,
    topicIds: save.topicIds,
    contentType: null,
    moments: save.moments.map(({ id, seconds, label }) => ({
      storedId: id,
      time: formatTimestamp(seconds),
      label,
    })),
    steps: save.checklistItems.map(({ id, text, done }) => ({ storedId: id, text, done })),
    stepOrder: save.checklistItems.map((_, index) => index),
    attachments: save.attachments,
    relatedLinks: save.relatedLinks.map(({ id, url, label }) => ({
      storedId: id,
      url,
      label: label ?? '',
    })),
  };
}

/** Drops blank and removed rows, and puts `steps` in their visible order. */
export function normalizeFormValues({
  stepOrder,
  ...values
}: EditSaveValues): Omit<EditSaveValues, 'stepOrder'> {
  return {
    ...values,
    moments: values.moments.filter(({ time, label }) => hasText(time, label)),
    steps: stepOrder.flatMap(index => values.steps[index] ?? []).filter(step => hasText(step.text)),
    relatedLinks: values.relatedLinks.filter(({ url, label }) => hasText(url, label)),
  };
}

export function areFormValuesEqual(first: EditSaveValues, second: EditSaveValues): boolean {
  return JSON.stringify(normalizeFormValues(first)) === JSON.stringify(normalizeFormValues(second));
}
