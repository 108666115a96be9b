import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NewTryListSheet } from '@/components/tryLists/NewTryListSheet';
import { NoTryListsState } from '@/components/tryLists/NoTryListsState';
import { ScreenList } from '@/components/tryLists/ScreenList';
import { TryCardsSkeleton } from '@/components/tryLists/TryCardsSkeleton';
import { ErrorState } from '@/components/ui/ErrorState';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { useTrialGuard } from '@/hooks/trial/useTrialGuard';
import { useTryListSummaries } from '@/hooks/tryLists/tryListQueries';
import type { ScreenProps } from '@/types/navigation';
import type { TryList, TryListSummary } from '@/types/tryList';

import { TryListCard } from './TryListCard';

export const TryListsScreen = ({ navigation }: ScreenProps<'TryLists'>): ReactElement => {
  const { t } = useTranslation();
  const runWhenUnlocked = useTrialGuard();
  const { data: tryLists = [], isPending, isError, refetch } = useTryListSummaries();
  const [isCreating, setIsCreating] = useState(false);
  const createAction = {
    label: t('tryLists.newList'),
    onPress: (): void => runWhenUnlocked(() => setIsCreating(true)),
  };

  const openTryList = ({ id }: TryList): void => navigation.navigate('TryList', { tryListId: id });

  const renderItem = ({ item, index }: { item: TryListSummary; index: number }): ReactElement => {
    // The lists are sorted by status, and the Active group has no heading.
    const previousStatus = tryLists[index - 1]?.status ?? 'Active';
    return (
      <>
        {item.status !== previousStatus && <Section title={t(`tryLists.status.${item.status}`)} />}
        <TryListCard
          tryList={item}
          className={index > 0 && item.status === previousStatus ? 'mt-3' : undefined}
          onPress={() => openTryList(item)}
        />
      </>
    );
  };

  const renderContent = (): ReactElement => {
    if (isPending) return <TryCardsSkeleton />;
    if (isError) return <ErrorState onRetry={refetch} />;
    if (tryLists.length === 0) return <NoTryListsState action={createAction} />;
    return <ScreenList data={tryLists} renderItem={renderItem} />;
  };

  return (
    <>
      <ScreenHeader
        title={t('tryLists.title')}
        right={<IconButton {...createAction} icon="add" size={28} color="primary" />}
      />
      {renderContent()}
      {isCreating && (
        <NewTryListSheet onCreate={openTryList} onClose={() => setIsCreating(false)} />
      )}
    </>
  );
};
