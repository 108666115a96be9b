import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatSaveCount } from '@/components/topics/formatSaveCount';
import { TopicCover } from '@/components/topics/TopicCover';
import type { MenuItem } from '@/components/ui/MenuSheet';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useStackNavigation } from '@/hooks/app/useStackNavigation';
import type { TopicSummary } from '@/types/topic';

import { TopicMenuButton } from './TopicMenuButton';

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

interface TopicRowProps {
  topic: TopicSummary;
  dragHandle?: ReactElement;
  moveItems?: MenuItem[];
}

export const TopicRow = ({ topic, dragHandle, moveItems }: TopicRowProps): ReactElement => (
  <View className="flex-row items-center pr-1">
    {dragHandle ?? <View className="w-2.5" />}
    <TopicLink topic={topic} />
    <TopicMenuButton topic={topic} iconColor="textMuted" extraItems={moveItems} />
  </View>
);
