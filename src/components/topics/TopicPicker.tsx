import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NamePickerSheet } from '@/components/forms/NamePickerSheet';
import { Chip } from '@/components/ui/Chip';
import { ChipScroller } from '@/components/ui/ChipGroup';
import { useTopics } from '@/hooks/topics/useTopics';
import { toggleItem } from '@/utils/collections/toggleItem';

import { NewTopicSheet } from './NewTopicSheet';

/** Beyond this many Topics, the rest are reached through a searchable sheet. */
const MAX_UNPINNED_CHIPS = 10;

interface TopicPickerProps {
  selectedTopicIds: string[];
  onChange: (topicIds: string[]) => void;
}

export const TopicPicker = ({ selectedTopicIds, onChange }: TopicPickerProps): ReactElement => {
  const { t } = useTranslation();
  const topics = useTopics().data ?? [];
  const [openSheet, setOpenSheet] = useState<'new' | 'all' | null>(null);
  // Topics that were not chosen by tapping their chip come first. A tapped chip never moves.
  const [pinnedTopicIds, setPinnedTopicIds] = useState(selectedTopicIds);

  const chipTopics = [
    ...topics.filter(topic => pinnedTopicIds.includes(topic.id)),
    ...topics.slice(0, MAX_UNPINNED_CHIPS).filter(topic => !pinnedTopicIds.includes(topic.id)),
  ];

  const changeFromSheet = (topicIds: string[]): void => {
    setPinnedTopicIds(topicIds);
    onChange(topicIds);
  };

  return (
    <>
      <ChipScroller>
        <Chip label={t('topics.new')} icon="add" onPress={() => setOpenSheet('new')} />
        {topics.length > MAX_UNPINNED_CHIPS && (
          <Chip label={t('topics.all')} icon="search-outline" onPress={() => setOpenSheet('all')} />
        )}
        {chipTopics.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            icon={selectedTopicIds.includes(id) ? 'checkmark' : undefined}
            isSelected={selectedTopicIds.includes(id)}
            onPress={() => onChange(toggleItem(selectedTopicIds, id))}
          />
        ))}
      </ChipScroller>
      {openSheet === 'new' && (
        <NewTopicSheet
          onCreate={topic => changeFromSheet([...new Set([...selectedTopicIds, topic.id])])}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'all' && (
        <NamePickerSheet
          title={t('topics.title')}
          searchLabel={t('topics.find')}
          items={topics}
          selectedIds={selectedTopicIds}
          onToggle={topicId => changeFromSheet(toggleItem(selectedTopicIds, topicId))}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
};
