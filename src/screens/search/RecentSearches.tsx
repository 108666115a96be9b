import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import {
  useClearRecentSearches,
  useDeleteRecentSearch,
  useRecentSearches,
} from '@/hooks/search/useRecentSearches';

interface RecentSearchesProps {
  onSelect: (query: string) => void;
}

export const RecentSearches = ({ onSelect }: RecentSearchesProps): ReactElement => {
  const { t } = useTranslation();
  const searchesQuery = useRecentSearches();
  const { mutate: deleteSearch } = useDeleteRecentSearch();
  const { mutate: clearSearches } = useClearRecentSearches();

  if (searchesQuery.isPending) {
    return (
      <Skeleton className="pt-11">
        <SkeletonBlock className="h-[52px]" />
      </Skeleton>
    );
  }
  if (searchesQuery.isError) return <ErrorState onRetry={searchesQuery.refetch} />;
  if (searchesQuery.data.length === 0) {
    return (
      <EmptyState
        icon="search"
        title={t('search.firstUseTitle')}
        message={t('search.firstUseMessage')}
      />
    );
  }

  return (
    <Section
      title={t('search.recent')}
      action={{
        label: t('common.clear'),
        accessibilityLabel: t('search.clearRecent'),
        onPress: clearSearches,
      }}
    >
      <RowGroup>
        {searchesQuery.data.map(({ text }) => (
          <View key={text} className="flex-row items-center pr-1">
            <View className="flex-1">
              <ListRow
                title={text}
                maxLineCount={1}
                leading={<Icon name="time-outline" color="textMuted" />}
                trailing={null}
                onPress={() => onSelect(text)}
              />
            </View>
            <IconButton
              icon="close"
              size={18}
              color="textMuted"
              label={t('search.removeRecent', { text })}
              onPress={() => deleteSearch(text)}
            />
          </View>
        ))}
      </RowGroup>
    </Section>
  );
};
