import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { NamePickerSheet } from '@/components/forms/NamePickerSheet';
import { Chip } from '@/components/ui/Chip';
import { useTopics } from '@/hooks/topics/useTopics';
import type { FilterStore } from '@/store/filterStore';

interface TopicFilterChipProps {
  filterStore: FilterStore;
}

/** Picks a Topic or, once one is picked, removes it. A vault without Topics has no chip. */
export const TopicFilterChip = ({ filterStore }: TopicFilterChipProps): ReactElement | null => {
  const { t } = useTranslation();
  const topicsQuery = useTopics();
  const topics = topicsQuery.data ?? [];
  const { filter, updateFilter } = useStore(filterStore);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = t('search.field.topic');

  const handleToggle = (topicId: string): void => {
    updateFilter({ topicId });
    setIsPickerOpen(false);
  };

  if (filter.topicId !== null) {
    return (
      <Chip
        isSelected
        label={topics.find(topic => topic.id === filter.topicId)?.name ?? label}
        trailingIcon="close"
        onPress={() => updateFilter({ topicId: null })}
      />
    );
  }
  if (topicsQuery.isSuccess && topics.length === 0) return null;

  return (
    <>
      <Chip label={label} trailingIcon="chevron-down" onPress={() => setIsPickerOpen(true)} />
      {isPickerOpen && (
        <NamePickerSheet
          title={label}
          searchLabel={t('topics.find')}
          items={topics}
          itemsQuery={topicsQuery}
          selectedIds={[]}
          onToggle={handleToggle}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
};
