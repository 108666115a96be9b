import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SearchField } from '@/components/ui/SearchField';
import { Typography } from '@/components/ui/Typography';
import type { TopicSummary } from '@/types/topic';
import { filterByName } from '@/utils/text/filterByName';

import { ReorderableTopics } from './ReorderableTopics';
import { TopicRow } from './TopicRow';

/** Draggable rows are not virtualised, and an import can create thousands of Topics. */
const PAGE_SIZE = 30;

export const TopicRows = ({ topics }: { topics: TopicSummary[] }): ReactElement => {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const matchingTopics = filterByName(topics, query);

  const renderRows = (): ReactElement => {
    if (query === '') return <ReorderableTopics topics={topics} visibleCount={visibleCount} />;
    if (matchingTopics.length === 0) {
      return (
        <EmptyState
          icon="search"
          tone="muted"
          title={t('common.noMatches')}
          message={t('common.noNameMatches')}
        />
      );
    }
    return (
      <RowGroup>
        {matchingTopics.slice(0, visibleCount).map(topic => (
          <TopicRow key={topic.id} topic={topic} />
        ))}
      </RowGroup>
    );
  };

  return (
    <ScrollScreen>
      <View className="gap-3">
        {(topics.length > PAGE_SIZE || query !== '') && (
          <SearchField label={t('topics.find')} value={query} onChangeText={setQuery} />
        )}
        {renderRows()}
        {matchingTopics.length > visibleCount && (
          <ActionButton
            label={t('topics.showMore')}
            variant="secondary"
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
        {query === '' && (
          <Typography variant="caption" color="textMuted" className="px-4 text-center">
            {t('topics.reorderHint')}
          </Typography>
        )}
      </View>
    </ScrollScreen>
  );
};
