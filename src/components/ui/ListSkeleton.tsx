import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RowGroup } from './RowGroup';
import { Skeleton, SkeletonBlock } from './Skeleton';

interface ListSkeletonProps {
  rowCount?: number;
  className?: string;
}

export const ListSkeleton = ({ rowCount = 5, className }: ListSkeletonProps): ReactElement => (
  <Skeleton className={className}>
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 p-2.5">
          <SkeletonBlock className="h-14 w-14" />
          <View className="flex-1 gap-2.5">
            <SkeletonBlock className="h-3.5 w-4/5" />
            <SkeletonBlock className="h-3 w-2/5" />
          </View>
        </View>
      ))}
    </RowGroup>
  </Skeleton>
);
