import { getUnixTime } from 'date-fns/getUnixTime';

import { groupByKey } from '@/utils/collections/groupByKey';

import type { ExportedSave, ExportWriter } from './exportTypes';

const HEADER_LINES = [
  '<!DOCTYPE NETSCAPE-Bookmark-file-1>',
  '<META HTTP-EQUIV="Content-Type" CONTENT="text/html; charset=UTF-8">',
  '<TITLE>Bookmarks</TITLE>',
  '<H1>Bookmarks</H1>',
];

/** Line breaks are included because some importers read this format line by line. */
const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  '\n': '&#10;',
  '\r': '&#13;',
};

/** Matches each key of ENTITIES, for example `<`. */
const RESERVED_CHARACTER_PATTERN = new RegExp(`[${Object.keys(ENTITIES).join('')}]`, 'g');

interface Entry {
  /** Undefined for a save without Topics. */
  groupName: string | undefined;
  lines: string[];
}

function escapeHtml(text: string): string {
  return text.replace(RESERVED_CHARACTER_PATTERN, character => ENTITIES[character] ?? character);
}

function formatBookmark(save: ExportedSave): string[] {
  const attributes = {
    HREF: save.url,
    ADD_DATE: String(getUnixTime(save.createdAt)),
    LAST_MODIFIED: String(getUnixTime(save.updatedAt)),
    TAGS: save.topicNames.map(name => name.replaceAll(',', '')).join(','),
    // The remaining attributes are for the app's own import; other readers ignore them.
    TOPICS: JSON.stringify(save.topicNames),
    CREATED: new Date(save.createdAt).toISOString(),
    FAVOURITE: save.favourite ? '1' : null,
    ARCHIVED: save.archived ? '1' : null,
    VIEWED: save.viewStatus === 'Viewed' ? '1' : null,
    PURPOSE: save.purpose,
    TAKEAWAY: save.takeaway,
    PREVIEW_TITLE: save.originalTitle,
    PREVIEW_CREATOR: save.creator,
    PREVIEW_IMAGE: save.imageUrl,
  };
  const attributeText = Object.entries(attributes)
    .flatMap(([name, value]) => (value ? `${name}="${escapeHtml(value)}"` : []))
    .join(' ');
  const title = save.personalTitle ?? save.originalTitle ?? save.url;
  const anchorLine = `<DT><A ${attributeText}>${escapeHtml(title)}</A>`;
  return save.note ? [anchorLine, `<DD>${escapeHtml(save.note)}`] : [anchorLine];
}

function formatList(lines: readonly string[]): string[] {
  return ['<DL><p>', ...lines.map(line => `    ${line}`), '</DL><p>'];
}

function formatGroup([groupName, entries]: [Entry['groupName'], Entry[]]): string[] {
  const lines = entries.flatMap(entry => entry.lines);
  if (groupName === undefined) return lines;
  return [`<DT><H3>${escapeHtml(groupName)}</H3>`, ...formatList(lines)];
}

/** Writes the Netscape bookmark format. Each save appears once, in the group of its first Topic. */
export function createHtmlWriter(): ExportWriter {
  const entries: Entry[] = [];

  return {
    extension: 'html',
    mime: 'text/html',
    addSave(save) {
      entries.push({ groupName: save.topicNames[0], lines: formatBookmark(save) });
    },
    getText() {
      const groups = [...groupByKey(entries, entry => entry.groupName)];
      return [...HEADER_LINES, ...formatList(groups.flatMap(formatGroup)), ''].join('\n');
    },
  };
}
