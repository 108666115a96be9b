import type { ContentType, Purpose, SourceKind, ViewStatus } from './save';

/** Criteria are combined with AND; the values of one list with OR. An empty list matches all. */
export interface SaveFilter {
  sourceKinds: SourceKind[];
  contentTypes: ContentType[];
  purposes: Purpose[];
  viewStatus: ViewStatus | null;
  topicId: string | null;
  favouritesOnly: boolean;
  withMomentsOnly: boolean;
  archived: 'exclude' | 'include' | 'only';
}

export const DEFAULT_SAVE_FILTER: SaveFilter = {
  sourceKinds: [],
  contentTypes: [],
  purposes: [],
  viewStatus: null,
  topicId: null,
  favouritesOnly: false,
  withMomentsOnly: false,
  archived: 'exclude',
};

export const ALL_SAVES_FILTER: SaveFilter = { ...DEFAULT_SAVE_FILTER, archived: 'include' };

export const SORT_ORDERS = ['newest', 'oldest'] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];

/** The parts of a filter that offer a choice of values. */
export const FILTER_CRITERIA = ['source', 'type', 'purpose', 'status'] as const;

export type FilterCriterion = (typeof FILTER_CRITERIA)[number];
