import type { Save } from '@/types/save';

import type { FieldValues } from './columnNames';

export type SkipReason = 'noLink' | 'notWebLink' | 'linkTooLong' | 'extraCells';

/** One entry of a file of any format, before its values are interpreted. */
export interface BookmarkRow {
  /** Counts from 1: the spreadsheet row of a CSV file, the line of any other file. */
  rowNumber: number;
  values: FieldValues;
  /** The browser groups that enclose the entry, outermost first. */
  groupNames?: string[];
  /** True when a CSV row is wider than the header, so that its cells may be in other columns. */
  hasExtraCells?: boolean;
  /** True when the app's own export wrote the entry. */
  isAppExport?: boolean;
}

export interface Bookmark extends Pick<
  Save,
  | 'url'
  | 'personalTitle'
  | 'originalTitle'
  | 'creator'
  | 'imageUrl'
  | 'note'
  | 'takeaway'
  | 'purpose'
  | 'favourite'
  | 'viewStatus'
  | 'archived'
> {
  topicNames: string[];
  /** Null when the entry has no readable date. */
  createdAt: number | null;
  hasUnreadableDate: boolean;
}

export interface SkippedRow {
  rowNumber: number;
  reason: SkipReason;
}

export interface ParsedBookmarks {
  bookmarks: Bookmark[];
  skippedRows: SkippedRow[];
}
