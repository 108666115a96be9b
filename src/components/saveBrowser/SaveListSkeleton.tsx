import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useAppState } from '@/hooks/app/useAppState';

const CardSkeleton = (): ReactElement => (
  <Card>
    <View className="h-[164px] bg-surfaceMuted" />
    <View className="gap-3 p-3.5">
      <SkeletonBlock className="h-3.5 w-2/5" />
      <SkeletonBlock className="h-4 w-4/5" />
      <SkeletonBlock className="h-6 w-1/4" />
    </View>
  </Card>
);

export const SaveListSkeleton = (): ReactElement => {
  const layout = useAppState(state => state.layout);
  if (layout === 'compact') return <ListSkeleton rowCount={6} />;

  return (
    <Skeleton className="gap-3">
      <CardSkeleton />
      <CardSkeleton />
    </Skeleton>
  );
};
