import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SaveBrowser } from '@/components/saveBrowser/SaveBrowser';
import { SaveListSkeleton } from '@/components/saveBrowser/SaveListSkeleton';
import { EntityFallback } from '@/components/ui/EntityFallback';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useRemoveDeletedRoute } from '@/hooks/data/useRemoveDeletedRoute';
import { useTopics } from '@/hooks/topics/useTopics';
import type { ScreenProps } from '@/types/navigation';

import { TopicMenuButton } from './TopicMenuButton';

/** Its top padding is the height of the filter bar. */
const SKELETON = (
  <View className="px-4 pt-16">
    <SaveListSkeleton />
  </View>
);

export const TopicScreen = ({ route, navigation }: ScreenProps<'Topic'>): ReactElement => {
  const topicsQuery = useTopics();
  const topic = topicsQuery.data?.find(({ id }) => id === route.params.topicId);
  useRemoveDeletedRoute(topicsQuery.isSuccess && !topic);
  if (!topic) return <EntityFallback query={topicsQuery} skeleton={SKELETON} namespace="topics" />;

  return (
    <>
      <ScreenHeader
        title={topic.name}
        right={<TopicMenuButton topic={topic} onDeleted={() => navigation.goBack()} />}
      />
      <SaveBrowser topicId={topic.id} />
    </>
  );
};
