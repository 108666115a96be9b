import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

const CARD_COUNT = 3;

/** The loading state of Try List cards and of entry cards, below `children`. */
export const TryCardsSkeleton = ({ children }: PropsWithChildren): ReactElement => (
  <Skeleton className="gap-3 px-4 pt-1">
    {children}
    {Array.from({ length: CARD_COUNT }, (_, index) => (
      <Card key={index} className="h-[104px] flex-row items-center gap-3 p-3.5">
        <SkeletonBlock className="h-16 w-16" />
        <View className="flex-1 gap-3">
          <SkeletonBlock className="h-4 w-3/5" />
          <SkeletonBlock className="h-3" />
        </View>
      </Card>
    ))}
  </Skeleton>
);
