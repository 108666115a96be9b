import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NamePickerSheet } from '@/components/forms/NamePickerSheet';
import { useTryListPickerSource } from '@/components/tryLists/useTryListPickerSource';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useServices } from '@/context/ServicesContext';
import { useConfirmation } from '@/hooks/app/useConfirmation';
import { useAddSavesToTopic, useRemoveSaveFromTopic } from '@/hooks/topics/topicMutations';
import { useAddSavesToTryList } from '@/hooks/tryLists/tryEntryMutations';
import { useRemoveTryEntry } from '@/hooks/tryLists/useRemoveTryEntry';
import type { SaveAggregate } from '@/types/save';
import type { TryListMembership } from '@/types/tryList';

import { useTopicPickerSource } from './useTopicPickerSource';

const MEMBERSHIP_TABS = ['topics', 'tryLists'] as const;

export type MembershipTab = (typeof MEMBERSHIP_TABS)[number];

interface MembershipSheetProps {
  save: SaveAggregate;
  entries: readonly TryListMembership[];
  initialTab: MembershipTab;
  onClose: () => void;
}

/** Edits the Topics and Try Lists of one save. Each change is written at once. */
export const MembershipSheet = ({
  save,
  entries,
  initialTab,
  onClose,
}: MembershipSheetProps): ReactElement => {
  const { t } = useTranslation();
  const { systemUi } = useServices();
  const requestConfirmation = useConfirmation();
  const [selectedTab, setSelectedTab] = useState(initialTab);
  const addToTopic = useAddSavesToTopic([save.id]).mutate;
  const removeFromTopic = useRemoveSaveFromTopic(save.id).mutate;
  const addToTryList = useAddSavesToTryList([save.id]).mutate;
  const removeEntry = useRemoveTryEntry();
  const topicPicker = useTopicPickerSource(topic => addToTopic(topic.id));
  const tryListPicker = useTryListPickerSource(tryList => addToTryList(tryList.id));

  const toggleTopic = (topicId: string): void => {
    if (save.topicIds.includes(topicId)) removeFromTopic(topicId);
    else addToTopic(topicId);
  };

  const toggleTryList = (tryListId: string): void => {
    const entry = entries.find(candidate => candidate.tryListId === tryListId);
    if (!entry) return addToTryList(tryListId);
    if (entry.outcome === 'Planned' && entry.resultNote === '') return removeEntry(entry.id);

    requestConfirmation({
      title: t('tryLists.removeTitle', { name: entry.tryListName }),
      message: t('tryLists.removeMessage'),
      confirmLabel: t('tryLists.removeEntry'),
      onConfirm: () => removeEntry(entry.id),
    });
  };

  const { source, createSheet, selectedIds, toggleMembership } =
    selectedTab === 'topics'
      ? { ...topicPicker, selectedIds: save.topicIds, toggleMembership: toggleTopic }
      : {
          ...tryListPicker,
          selectedIds: entries.map(entry => entry.tryListId),
          toggleMembership: toggleTryList,
        };

  const handleToggle = (id: string): void => {
    systemUi.playHaptic('selection');
    toggleMembership(id);
  };

  return (
    <>
      <NamePickerSheet
        {...source}
        title={t('topics.membership.sheetTitle')}
        toolbar={
          <SegmentedControl
            values={MEMBERSHIP_TABS}
            selectedValue={selectedTab}
            getLabel={tab => t(`${tab}.title`)}
            onChange={setSelectedTab}
          />
        }
        selectedIds={selectedIds}
        onToggle={handleToggle}
        onClose={onClose}
      />
      {createSheet}
    </>
  );
};
