import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MembershipSheet, type MembershipTab } from '@/components/topics/MembershipSheet';
import { Banner } from '@/components/ui/Banner';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { useStackNavigation } from '@/hooks/app/useStackNavigation';
import { useTopics } from '@/hooks/topics/useTopics';
import { useTrialGuard } from '@/hooks/trial/useTrialGuard';
import { useTryListMemberships } from '@/hooks/tryLists/tryListQueries';
import type { SaveAggregate } from '@/types/save';

export const MembershipSection = ({ save }: { save: SaveAggregate }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const runWhenUnlocked = useTrialGuard();
  const topicsQuery = useTopics();
  const entriesQuery = useTryListMemberships(save.id);
  const [sheetTab, setSheetTab] = useState<MembershipTab | null>(null);
  const openSheet = (tab: MembershipTab): void => runWhenUnlocked(() => setSheetTab(tab));

  if (!topicsQuery.data || !entriesQuery.data) {
    const failedQuery = [topicsQuery, entriesQuery].find(query => query.isError);
    return (
      <Section title={t('topics.membership.title')}>
        {failedQuery ? (
          <Banner
            tone="danger"
            icon="alert-circle"
            title={t('common.loadErrorTitle')}
            action={{ label: t('common.retry'), onPress: () => void failedQuery.refetch() }}
          />
        ) : (
          <SkeletonBlock className="h-9 w-3/5" />
        )}
      </Section>
    );
  }

  const topics = topicsQuery.data.filter(topic => save.topicIds.includes(topic.id));
  const entries = entriesQuery.data;
  const changeAction = {
    label: t('topics.membership.change'),
    accessibilityLabel: t('topics.membership.changeLabel'),
    onPress: (): void => openSheet('topics'),
  };

  const renderAddChip = (tab: MembershipTab): ReactElement => (
    <Chip
      label={t(`${tab}.addTo`)}
      leading={<Icon name="add" size={16} color="primary" />}
      onPress={() => openSheet(tab)}
    />
  );

  return (
    <Section
      title={t('topics.membership.title')}
      action={topics.length + entries.length > 0 ? changeAction : undefined}
    >
      <ChipGroup>
        {topics.map(({ id, name }) => (
          <Chip
            key={id}
            icon="albums-outline"
            label={name}
            onPress={() => navigation.navigate('Topic', { topicId: id })}
          />
        ))}
        {entries.map(({ tryListId, tryListName, outcome }) => (
          <Chip
            key={tryListId}
            icon="flask-outline"
            label={`${tryListName} · ${t(`tryLists.outcome.${outcome}`)}`}
            onPress={() => navigation.navigate('TryList', { tryListId })}
          />
        ))}
        {topics.length === 0 && renderAddChip('topics')}
        {entries.length === 0 && renderAddChip('tryLists')}
      </ChipGroup>
      {sheetTab && (
        <MembershipSheet
          save={save}
          entries={entries}
          initialTab={sheetTab}
          onClose={() => setSheetTab(null)}
        />
      )}
    </Section>
  );
};
