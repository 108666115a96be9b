import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { BackButton } from '@/components/ui/BackButton';
import { BottomBar } from '@/components/ui/BottomBar';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SearchField } from '@/components/ui/SearchField';
import { useServices } from '@/context/ServicesContext';
import { useDiscardGuard } from '@/hooks/app/useDiscardGuard';
import { useStackNavigation } from '@/hooks/app/useStackNavigation';
import { useAddSavesWithNotice } from '@/hooks/topics/useAddSavesWithNotice';
import { useAddSavesToTryList } from '@/hooks/tryLists/tryEntryMutations';
import type { ScreenProps } from '@/types/navigation';
import type { TryListContent } from '@/types/tryList';
import { toggleItem } from '@/utils/collections/toggleItem';

import { CandidateList } from './CandidateList';
import { TryListLoader } from './TryListLoader';

const SavePicker = ({ tryList, entries }: TryListContent): ReactElement => {
  const { t } = useTranslation();
  const { systemUi } = useServices();
  const navigation = useStackNavigation();
  const [query, setQuery] = useState('');
  const [selectedSaveIds, setSelectedSaveIds] = useState<string[]>([]);
  const memberSaveIds = useMemo(() => new Set(entries.map(entry => entry.saveId)), [entries]);
  const count = selectedSaveIds.length;
  const { allowExit } = useDiscardGuard(count > 0);

  const closeScreen = (): void => {
    allowExit();
    navigation.goBack();
  };
  const addSavesToTryList = useAddSavesToTryList(selectedSaveIds);
  const addSaves = useAddSavesWithNotice(addSavesToTryList, { onClose: closeScreen });

  const toggleSave = (saveId: string): void => {
    systemUi.playHaptic('selection');
    setSelectedSaveIds(saveIds => toggleItem(saveIds, saveId));
  };

  return (
    <>
      <ScreenHeader title={t('tryLists.addSaves')} left={<BackButton kind="close" />} />
      <View className="px-4 pb-2 pt-1">
        <SearchField label={t('tryLists.findSave')} value={query} onChangeText={setQuery} />
      </View>
      <CandidateList
        query={query}
        memberSaveIds={memberSaveIds}
        selectedSaveIds={selectedSaveIds}
        onToggle={toggleSave}
      />
      <BottomBar>
        <ActionButton
          label={count === 0 ? t('common.add') : t('tryLists.addCount', { count })}
          isDisabled={count === 0}
          isBusy={addSavesToTryList.isPending}
          onPress={() => addSaves(tryList.id, tryList.name)}
          className="flex-1"
        />
      </BottomBar>
    </>
  );
};

export const AddTryEntriesScreen = ({ route }: ScreenProps<'AddTryEntries'>): ReactElement => (
  <TryListLoader
    tryListId={route.params.tryListId}
    skeleton={<ListSkeleton className="px-4 pt-16" />}
  >
    {content => <SavePicker {...content} />}
  </TryListLoader>
);
