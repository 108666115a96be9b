import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, type TextInput, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '@/components/ui/BackButton';
import { SearchField } from '@/components/ui/SearchField';
import { MAX_QUERY_LENGTH } from '@/constants/limits';
import { useRecordSearch } from '@/hooks/search/useRecentSearches';
import { createFilterStore } from '@/store/filterStore';
import { DEFAULT_SAVE_FILTER } from '@/types/saveFilter';

import { RecentSearches } from './RecentSearches';
import { ResultList } from './ResultList';
import { SearchFilterBar } from './SearchFilterBar';
import { useSearchScrollProps } from './useSearchScrollProps';

export const SearchScreen = (): ReactElement => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const scrollProps = useSearchScrollProps();
  const { mutate: recordSearch } = useRecordSearch();
  const [filterStore] = useState(() => createFilterStore(DEFAULT_SAVE_FILTER));
  const [query, setQuery] = useState('');
  const inputRef = useRef<TextInput>(null);
  const hasQuery = query.trim() !== '';

  const handleClear = (): void => {
    setQuery('');
    inputRef.current?.focus();
  };
  const handleSubmit = (): void => {
    if (hasQuery) recordSearch(query);
  };
  const handleSelectRecent = (recentQuery: string): void => {
    Keyboard.dismiss();
    setQuery(recentQuery);
    recordSearch(recentQuery);
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, paddingTop: insets.top }}>
      <View className="flex-row items-center pl-1 pr-4 pt-2">
        <BackButton />
        <View className="flex-1">
          <SearchField
            ref={inputRef}
            autoFocus
            label={t('common.search')}
            placeholder={t('search.placeholder')}
            value={query}
            maxLength={MAX_QUERY_LENGTH}
            onChangeText={setQuery}
            onClear={handleClear}
            onSubmitEditing={handleSubmit}
          />
        </View>
      </View>
      <SearchFilterBar filterStore={filterStore} />
      {hasQuery ? (
        <ResultList query={query} filterStore={filterStore} />
      ) : (
        <ScrollView {...scrollProps}>
          <RecentSearches onSelect={handleSelectRecent} />
        </ScrollView>
      )}
    </KeyboardAvoidingView>
  );
};
