import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatSaveCount } from '@/components/topics/formatSaveCount';
import { TopicCover } from '@/components/topics/TopicCover';
import type { MenuItem } from '@/components/ui/MenuSheet';
import { ReorderableRows } from '@/components/ui/ReorderableRows';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useStackNavigation } from '@/hooks/app/useStackNavigation';
import { useReorderTopics } from '@/hooks/topics/topicMutations';
import { useTrialStatus } from '@/hooks/trial/useTrialStatus';
import type { TopicSummary } from '@/types/topic';

import { TopicMenuButton } from './TopicMenuButton';

const MOVE_DIRECTIONS = [
  { labelKey: 'edit.reorder.moveUp', icon: 'arrow-up', offset: -1 },
  { labelKey: 'edit.reorder.moveDown', icon: 'arrow-down', offset: 1 },
] as const;

const TopicLink = ({ topic }: { topic: TopicSummary }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const caption = formatSaveCount(t, topic.saveCount);

  return (
    <Touchable
      label={topic.name}
      accessibilityHint={caption}
      onPress={() => navigation.navigate('Topic', { topicId: topic.id })}
      className="flex-1 flex-row items-center gap-3 py-2.5 pl-1"
    >
      <TopicCover topic={topic} size={54} />
      <View className="flex-1 gap-0.5">
        <Typography weight="semibold" numberOfLines={2}>
          {topic.name}
        </Typography>
        <Typography variant="caption" color="textMuted">
          {caption}
        </Typography>
      </View>
    </Touchable>
  );
};

export const TopicRows = ({ topics }: { topics: TopicSummary[] }): ReactElement => {
  const { t } = useTranslation();
  const isLocked = useTrialStatus().kind === 'ended';
  const reorderTopics = useReorderTopics();
  const orderedTopics = reorderTopics.pendingInput ?? topics;
  // A dropped row keeps its new index until `items` changes, so a locked move needs a remount.
  const [resetCount, setResetCount] = useState(0);

  const moveTopic = (fromIndex: number, toIndex: number): void => {
    const movedTopics = orderedTopics.slice(fromIndex, fromIndex + 1);
    const newOrder = orderedTopics.toSpliced(fromIndex, 1).toSpliced(toIndex, 0, ...movedTopics);
    if (isLocked) setResetCount(resetCount + 1);
    reorderTopics.mutate(newOrder);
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
    <ScrollScreen>
      <ReorderableRows
        key={resetCount}
        items={orderedTopics}
        getKey={topic => topic.id}
        onMove={moveTopic}
        renderRow={(topic, index, handle) => (
          <View className="flex-row items-center pr-1">
            {handle}
            <TopicLink topic={topic} />
            <TopicMenuButton
              topic={topic}
              iconColor="textMuted"
              extraItems={buildMoveItems(index)}
            />
          </View>
        )}
      />
      <Typography variant="caption" color="textMuted" className="px-4 pt-3 text-center">
        {t('topics.reorderHint')}
      </Typography>
    </ScrollScreen>
  );
};
