import { MAX_TITLE_LENGTH, MAX_TOPIC_NAME_LENGTH } from '@/constants/limits';
import { PURPOSES } from '@/types/save';
import { cleanTitle } from '@/utils/links/cleanTitle';
import { isHttpUrl } from '@/utils/links/isHttpUrl';
import { buildTopicKey } from '@/utils/text/buildTopicKey';

import type { Bookmark, BookmarkRow } from './bookmarkTypes';
import { findState } from './groupNames';
import { parseTagList } from './tagList';

/** Matches how people and localised spreadsheets write true, such as `yes`, `x` and `WAHR`. */
const TRUE_PATTERN = /^(?:true|t|yes|y|1|x|✓|так|істина|s[ií]|verdadero|ja|wahr|oui|vrai)$/i;

/** Matches a line break or another control character, such as U+001B, but not a tab. */
const CONTROL_CHARACTER_PATTERN = /(?!\t)\p{Cc}/u;
/** Matches `0`, `-` and `0000-00-00`, with which files say that an entry has no date. */
const EMPTY_DATE_PATTERN = /^[0\s:./-]*$/;

function isTrue(values: readonly string[] = []): boolean {
  return values.some(value => TRUE_PATTERN.test(value));
}

/** Keeps other spacing, so that a re-imported title equals the stored one. */
function joinLines(text: string): string {
  return text
    .split(CONTROL_CHARACTER_PATTERN)
    .map(line => line.trim())
    .filter(Boolean)
    .join(' ');
}

function truncateText(text: string, maxLength: number): string {
  return text.length > maxLength ? cleanTitle(text, maxLength) : text;
}

function listTopicNames({ values, groupNames = [] }: BookmarkRow): string[] {
  const { groupPath = [], tags = [] } = values;
  const pathNames = groupPath.filter(path => !findState(path)).flatMap(path => path.split('/'));
  return [...groupNames, ...pathNames, ...tags.flatMap(parseTagList)].map(joinLines);
}

function removeDuplicateNames(topicNames: readonly string[]): string[] {
  const namesByKey = new Map<string, string>();
  for (const name of topicNames) {
    const key = buildTopicKey(name);
    if (key !== '' && !namesByKey.has(key)) namesByKey.set(key, name);
  }
  return [...namesByKey.values()];
}

/** The note keeps what its own field cannot: an overlong title or Topic name, an unreadable date. */
export function buildBookmark(row: BookmarkRow, url: string, createdAt: number | null): Bookmark {
  const { values } = row;
  const { note = [], state = [], groupPath = [] } = values;
  const states = [...state, ...groupPath].map(findState);
  const originalTitle = values.originalTitle?.[0] ?? null;
  const rowTitle = joinLines(values.title?.[0] ?? '');
  const title = [url, values.url?.[0], originalTitle].includes(rowTitle) ? '' : rowTitle;
  const topicNames = listTopicNames(row);
  const [dateText = ''] = values.createdAt ?? [];
  const hasUnreadableDate = createdAt === null && !EMPTY_DATE_PATTERN.test(dateText);
  const unstorableTexts = [
    ...(title.length > MAX_TITLE_LENGTH ? [title] : []),
    ...topicNames.filter(name => name.length > MAX_TOPIC_NAME_LENGTH),
    ...(hasUnreadableDate ? [dateText] : []),
  ];
  const purposeName = values.purpose?.[0]?.toLowerCase();

  return {
    url,
    createdAt,
    hasUnreadableDate,
    personalTitle: truncateText(title, MAX_TITLE_LENGTH) || null,
    originalTitle,
    creator: values.creator?.[0] ?? null,
    imageUrl: values.imageUrl?.find(isHttpUrl) ?? null,
    note: [...new Set([...note, ...unstorableTexts])].join('\n\n'),
    takeaway: values.takeaway?.[0] ?? '',
    purpose: PURPOSES.find(purpose => purpose.toLowerCase() === purposeName) ?? null,
    topicNames: removeDuplicateNames(
      topicNames.map(name => truncateText(name, MAX_TOPIC_NAME_LENGTH))
    ),
    favourite: states.includes('favourite') || isTrue(values.favourite),
    archived: states.includes('archived') || isTrue(values.archived),
    viewStatus: isTrue(values.viewed) ? 'Viewed' : 'Unviewed',
  };
}
