import type { SaveAggregate } from '@/types/save';
import type { Attachment, ChecklistItem, Moment, RelatedLink } from '@/types/saveChildren';
import { parseLink } from '@/utils/links/parseLink';
import { normalizeLineEndings } from '@/utils/parsing/normalizeLineEndings';

function includesLines(text: string, lines: string): boolean {
  return `\n${normalizeLineEndings(text)}\n`.includes(`\n${normalizeLineEndings(lines)}\n`);
}

/** Appends `addition` as a paragraph, unless `text` already holds it as whole lines. */
function appendText(text: string, addition: string): string {
  if (addition.trim() === '' || includesLines(text, addition)) return text;
  return text === '' ? addition : `${text}\n\n${addition}`;
}

function isSameMoment(existing: Moment, incoming: Moment): boolean {
  return (
    existing.seconds === incoming.seconds &&
    (incoming.fromLink || existing.label === incoming.label)
  );
}

function isSameChecklistItem(existing: ChecklistItem, incoming: ChecklistItem): boolean {
  return existing.text === incoming.text;
}

function isSameAttachment(existing: Attachment, incoming: Attachment): boolean {
  return existing.name === incoming.name && existing.bytes === incoming.bytes;
}

function isSameRelatedLink(existing: RelatedLink, incoming: RelatedLink): boolean {
  return parseLink(existing.url).normalizedUrl === parseLink(incoming.url).normalizedUrl;
}

/**
 * Returns `existing` with everything that only `incoming` holds: empty fields are filled, differing
 * text is appended and missing rows are added. Nothing is overwritten, and it is idempotent.
 */
export function mergeSaves(existing: SaveAggregate, incoming: SaveAggregate): SaveAggregate {
  function mergeRows<Row extends { saveId: string }>(
    getRows: (save: SaveAggregate) => Row[],
    isSameRow: (existingRow: Row, incomingRow: Row) => boolean
  ): Row[] {
    const existingRows = getRows(existing);
    const missingRows = getRows(incoming)
      .filter(row => !existingRows.some(existingRow => isSameRow(existingRow, row)))
      .map(row => ({ ...row, saveId: existing.id }));
    return [...existingRows, ...missingRows];
  }

  const originalTitle = existing.originalTitle ?? incoming.originalTitle;
  const personalTitle = existing.personalTitle ?? incoming.personalTitle;
  // A save has one personal title, so a second one is kept in the note.
  const isTitleKept = [personalTitle, originalTitle].includes(incoming.personalTitle);
  const secondTitle = isTitleKept ? '' : (incoming.personalTitle ?? '');
  const isSameLink = existing.normalizedUrl === incoming.normalizedUrl;
  const incomingResolvedKey = isSameLink ? incoming.resolvedNormalizedUrl : null;
  const moments = mergeRows(save => save.moments, isSameMoment);
  const checklistItems = mergeRows(save => save.checklistItems, isSameChecklistItem);

  return {
    ...existing,
    resolvedNormalizedUrl: existing.resolvedNormalizedUrl ?? incomingResolvedKey,
    originalTitle,
    personalTitle,
    creator: existing.creator ?? incoming.creator,
    imageUrl: existing.imageUrl ?? incoming.imageUrl,
    purpose: existing.purpose ?? incoming.purpose,
    favourite: existing.favourite || incoming.favourite,
    note: appendText(appendText(existing.note, secondTitle), incoming.note),
    takeaway: appendText(existing.takeaway, incoming.takeaway),
    moments: moments.sort((first, second) => first.seconds - second.seconds),
    checklistItems: checklistItems.map((item, position) => ({ ...item, position })),
    attachments: mergeRows(save => save.attachments, isSameAttachment),
    relatedLinks: mergeRows(save => save.relatedLinks, isSameRelatedLink),
    topicIds: [...new Set([...existing.topicIds, ...incoming.topicIds])],
  };
}
