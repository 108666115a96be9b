import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MenuItem } from '@/components/ui/MenuSheet';
import { ReorderableRows } from '@/components/ui/ReorderableRows';
import { useReorderTopics } from '@/hooks/topics/topicMutations';
import { useTrialStatus } from '@/hooks/trial/useTrialStatus';
import type { TopicSummary } from '@/types/topic';
import { moveItem } from '@/utils/collections/moveItem';

import { TopicRow } from './TopicRow';

const MOVE_DIRECTIONS = [
  { labelKey: 'common.reorder.moveUp', icon: 'arrow-up', offset: -1 },
  { labelKey: 'common.reorder.moveDown', icon: 'arrow-down', offset: 1 },
] as const;

interface ReorderableTopicsProps {
  topics: TopicSummary[];
  visibleCount: number;
}

export const ReorderableTopics = ({
  topics,
  visibleCount,
}: ReorderableTopicsProps): ReactElement => {
  const { t } = useTranslation();
  const isLocked = useTrialStatus().kind === 'ended';
  const reorderTopics = useReorderTopics();
  const orderedTopics = reorderTopics.pendingInput ?? topics;
  // A dropped row keeps its new index until `items` changes, so a locked move needs a remount.
  const [resetCount, setResetCount] = useState(0);

  const moveTopic = (fromIndex: number, toIndex: number): void => {
    if (isLocked) setResetCount(resetCount + 1);
    reorderTopics.mutate(moveItem(orderedTopics, fromIndex, toIndex));
  };

  const buildMoveItems = (index: number): MenuItem[] =>
    MOVE_DIRECTIONS.filter(({ offset }) => orderedTopics[index + offset] !== undefined).map(
      ({ labelKey, icon, offset }) => ({
        label: t(labelKey),
        icon,
        onPress: () => moveTopic(index, index + offset),
      })
    );

  return (
    <ReorderableRows
      key={resetCount}
      items={orderedTopics.slice(0, visibleCount)}
      getKey={topic => topic.id}
      onMove={moveTopic}
      renderRow={(topic, index, handle) => (
        <TopicRow topic={topic} dragHandle={handle} moveItems={buildMoveItems(index)} />
      )}
    />
  );
};
