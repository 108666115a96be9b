import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { createFilterStore } from '@/store/filterStore';
import { DEFAULT_SAVE_FILTER, type FilterCriterion } from '@/types/saveFilter';

import { FilterAndSortSheet } from './FilterAndSortSheet';
import { PasteButton } from './PasteButton';
import { SaveList } from './SaveList';
import { VaultFilterBar } from './VaultFilterBar';

interface SaveBrowserProps {
  /** Scrolls away above the filter bar. */
  header?: ReactElement;
  /** Limits the list to one Topic, which a pasted link then starts with. */
  topicId?: string | null;
}

/** The filterable list of saves, for the whole vault or for one Topic. */
export const SaveBrowser = ({ header, topicId = null }: SaveBrowserProps): ReactElement => {
  const [filterStore] = useState(() => createFilterStore({ ...DEFAULT_SAVE_FILTER, topicId }));
  const [sheetScope, setSheetScope] = useState<FilterCriterion | 'all' | null>(null);

  return (
    <View className="flex-1">
      <SaveList
        filterStore={filterStore}
        header={header}
        filterBar={<VaultFilterBar filterStore={filterStore} onOpenSheet={setSheetScope} />}
      />
      <PasteButton topicId={topicId} />
      {sheetScope && (
        <FilterAndSortSheet
          filterStore={filterStore}
          scope={sheetScope}
          onClose={() => setSheetScope(null)}
        />
      )}
    </View>
  );
};
