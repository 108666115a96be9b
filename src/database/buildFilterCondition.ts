import type { SaveFilter } from '@/types/saveFilter';
import type { SqlValue } from '@/types/sql';

import { IN_JSON_ARRAY } from './rows';

interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

const ARCHIVED_CONDITIONS: Record<SaveFilter['archived'], string> = {
  exclude: 'save.archived = 0',
  include: 'true',
  only: 'save.archived = 1',
};

/** Translates `filter` into a condition on the `save` table. */
export function buildFilterCondition(filter: SaveFilter): SqlCondition {
  const conditions = [ARCHIVED_CONDITIONS[filter.archived]];
  const parameters: SqlValue[] = [];

  const valuesByColumn = {
    sourceKind: filter.sourceKinds,
    contentType: filter.contentTypes,
    purpose: filter.purposes,
    viewStatus: filter.viewStatus ? [filter.viewStatus] : [],
  };
  for (const [columnName, values] of Object.entries(valuesByColumn)) {
    if (values.length === 0) continue;
    conditions.push(`save.${columnName} ${IN_JSON_ARRAY}`);
    parameters.push(JSON.stringify(values));
  }

  if (filter.favouritesOnly) conditions.push('save.favourite = 1');
  if (filter.withMomentsOnly) {
    conditions.push('EXISTS (SELECT 1 FROM moment WHERE saveId = save.id)');
  }
  if (filter.topicId !== null) {
    conditions.push('EXISTS (SELECT 1 FROM saveTopic WHERE saveId = save.id AND topicId = ?)');
    parameters.push(filter.topicId);
  }

  return { sql: conditions.join(' AND '), parameters };
}
