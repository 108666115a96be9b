import type { SaveSummary } from '@/types/save';
import type { Moment } from '@/types/saveChildren';

export type SearchFieldName =
  | 'title'
  | 'originalTitle'
  | 'moment'
  | 'takeaway'
  | 'note'
  | 'checklist'
  | 'result'
  | 'topic'
  | 'creator'
  | 'link';

/** One searchable text of a save. Each moment, checklist item, result and Topic is its own field. */
export interface SearchField {
  name: SearchFieldName;
  text: string;
  moment?: Pick<Moment, 'id' | 'seconds'>;
}

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

export interface FieldMatch extends Omit<SearchField, 'text'> {
  segments: TextSegment[];
}

export type MomentMatch = Required<FieldMatch>;

export interface SearchResult {
  save: SaveSummary;
  titleSegments: TextSegment[];
  /** The matches outside the displayed title. */
  fieldMatches: FieldMatch[];
}
