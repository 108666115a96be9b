import type { UseQueryResult } from '@tanstack/react-query';

import { listTopics } from '@/database/topicRepository';
import { useVaultQuery } from '@/hooks/data/useVaultQuery';
import type { Topic } from '@/types/topic';

export function useTopics(): UseQueryResult<Topic[]> {
  return useVaultQuery(['topics'], ({ database }) => listTopics(database));
}
