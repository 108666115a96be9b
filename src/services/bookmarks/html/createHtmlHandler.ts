import type { Handler } from 'htmlparser2';

import type { BookmarkRow } from '../bookmarkTypes';
import { findNamedColumns, readFieldValues } from '../columnNames';
import { isBrowserGroupName } from '../groupNames';

type Attributes = Record<string, string>;

/** A link, its description, Pocket's state heading and a group's name. */
const TEXT_TAGS = new Set(['a', 'dd', 'h1', 'h3']);

/** Browsers never close `DT` and `DD`, so the next structural tag ends their text. */
const STRUCTURAL_TAGS = new Set(['dl', 'dt', 'dd', 'hr', 'h1', 'h3']);

interface TextElement {
  tagName: string;
  attributes: Attributes;
  lineNumber: number;
  text: string;
}

function isBrowserGroup({ attributes, text }: TextElement, depth: number): boolean {
  return (
    'personal_toolbar_folder' in attributes ||
    'unfiled_bookmarks_folder' in attributes ||
    attributes.id === 'com.apple.ReadingList' ||
    (depth === 0 && isBrowserGroupName(text))
  );
}

function buildRow(anchor: TextElement, groupNames: string[], heading: string): BookmarkRow {
  const { attributes, lineNumber: rowNumber } = anchor;
  const columns = findNamedColumns(Object.keys(attributes));
  const values = readFieldValues(columns, Object.values(attributes));
  const title = anchor.text.trim();
  if (title) values.title = [title];
  if (heading) values.state ??= [heading];

  if (!attributes.topics) return { rowNumber, values, groupNames };

  // The app's own export lists the exact names in TOPICS; its groups and TAGS are for other readers.
  return { rowNumber, values: { ...values, tags: [attributes.topics] }, isAppExport: true };
}

/** Returns a handler that calls `onRow` for each link, once its description has been read. */
export function createHtmlHandler(
  getLineNumber: () => number,
  onRow: (row: BookmarkRow) => void
): Partial<Handler> {
  /** One name for each open `DL`; empty where the list is not a group of the user's. */
  const listNames: string[] = [];
  let nextListName = '';
  let heading = '';
  let element: TextElement | null = null;
  let pendingRow: BookmarkRow | null = null;

  function flushRow(): void {
    if (pendingRow) onRow(pendingRow);
    pendingRow = null;
  }

  function closeElement(): void {
    if (!element) return;

    const text = element.text.trim();
    const groupNames = listNames.filter(Boolean);
    switch (element.tagName) {
      case 'a':
        pendingRow = buildRow(element, groupNames, heading);
        break;
      case 'dd':
        if (pendingRow && text) (pendingRow.values.note ??= []).push(text);
        break;
      case 'h1':
        heading = text;
        break;
      case 'h3':
        nextListName = isBrowserGroup(element, groupNames.length) ? '' : text;
    }
    element = null;
  }

  return {
    onopentag(tagName, attributes) {
      const isBookmark = tagName === 'a' && element?.tagName !== 'dd';
      if (element && (tagName === 'br' || tagName === 'p')) element.text += '\n';
      if (!isBookmark && !STRUCTURAL_TAGS.has(tagName)) return;

      closeElement();
      if (tagName !== 'dd') flushRow();
      if (tagName === 'dl') {
        listNames.push(nextListName);
        nextListName = '';
      }
      if (TEXT_TAGS.has(tagName)) {
        element = { tagName, attributes, lineNumber: getLineNumber(), text: '' };
      }
    },
    ontext(text) {
      if (element) element.text += text;
    },
    onclosetag(tagName) {
      if (tagName === element?.tagName || tagName === 'dl') closeElement();
      if (tagName === 'dl') listNames.pop();
    },
    onend() {
      closeElement();
      flushRow();
    },
  };
}
