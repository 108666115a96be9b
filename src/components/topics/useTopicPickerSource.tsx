import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { NamePickerSource } from '@/components/forms/NamePickerSheet';
import { useTopicSummaries } from '@/hooks/topics/useTopicSummaries';
import type { Topic } from '@/types/topic';

import { formatSaveCount } from './formatSaveCount';
import { NewTopicSheet } from './NewTopicSheet';
import { NoTopicsState } from './NoTopicsState';
import { TopicCover } from './TopicCover';

/** Returns the props that list Topics in a NamePickerSheet. Render `createSheet` beside it. */
export function useTopicPickerSource(onCreate: (topic: Topic) => void): {
  source: NamePickerSource;
  createSheet: ReactNode;
} {
  const { t } = useTranslation();
  const topicsQuery = useTopicSummaries();
  const [initialName, setInitialName] = useState<string | null>(null);

  return {
    source: {
      searchLabel: t('topics.find'),
      itemsQuery: topicsQuery,
      items: (topicsQuery.data ?? []).map(topic => ({
        id: topic.id,
        name: topic.name,
        subtitle: formatSaveCount(t, topic.saveCount),
        leading: <TopicCover topic={topic} size={36} />,
      })),
      createAction: { label: t('topics.newTopic'), onPress: setInitialName },
      emptyState: <NoTopicsState />,
    },
    createSheet: initialName !== null && (
      <NewTopicSheet
        initialName={initialName}
        onCreate={onCreate}
        onClose={() => setInitialName(null)}
      />
    ),
  };
}
