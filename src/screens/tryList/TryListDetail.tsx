import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenList } from '@/components/tryLists/ScreenList';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { useStackNavigation } from '@/hooks/app/useStackNavigation';
import { useTrialGuard } from '@/hooks/trial/useTrialGuard';
import type { TryListContent } from '@/types/tryList';

import { EntryCard } from './EntryCard';
import { EntrySheet, type EntrySheetRequest } from './EntrySheet';
import { StatusButtons } from './StatusButtons';
import { TryListMenuButton } from './TryListMenuButton';
import { TryListOverview } from './TryListOverview';

export const TryListDetail = ({ tryList, entries }: TryListContent): ReactElement => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const runWhenUnlocked = useTrialGuard();
  const [sheetRequest, setSheetRequest] = useState<EntrySheetRequest | null>(null);
  const isReadOnly = tryList.status !== 'Active';
  const hasEntries = entries.length > 0;
  const addAction = {
    label: t('tryLists.addSaves'),
    onPress: (): void =>
      runWhenUnlocked(() => navigation.navigate('AddTryEntries', { tryListId: tryList.id })),
  };

  return (
    <>
      <ScreenHeader
        right={<TryListMenuButton tryList={tryList} onDeleted={() => navigation.goBack()} />}
      />
      <ScreenList
        data={entries}
        renderItem={({ item }) => (
          <EntryCard entry={item} isOutcomeReadOnly={isReadOnly} onOpenSheet={setSheetRequest} />
        )}
        ListHeaderComponent={
          <>
            <TryListOverview tryList={tryList} />
            {hasEntries && <Section title={t('tryLists.entriesTitle')} action={addAction} />}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="flask"
            tone="success"
            title={t('tryLists.noEntriesTitle')}
            message={t('tryLists.noEntriesMessage')}
            action={addAction}
          />
        }
      />
      {(hasEntries || isReadOnly) && <StatusButtons tryList={tryList} />}
      {sheetRequest && <EntrySheet {...sheetRequest} onClose={() => setSheetRequest(null)} />}
    </>
  );
};
