import type { UseQueryResult } from '@tanstack/react-query';

import { listTopicSummaries } from '@/database/topicRepository';
import { useVaultQuery } from '@/hooks/data/useVaultQuery';
import type { TopicSummary } from '@/types/topic';

export function useTopicSummaries(): UseQueryResult<TopicSummary[]> {
  return useVaultQuery(['topicSummaries'], ({ database }) => listTopicSummaries(database));
}
