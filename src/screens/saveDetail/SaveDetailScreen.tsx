import type { ReactElement } from 'react';

import { SaveLoader } from '@/components/saves/SaveLoader';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import type { ScreenProps } from '@/types/navigation';

import { SaveDetail } from './SaveDetail';

const DetailSkeleton = (): ReactElement => (
  <Skeleton className="gap-3 px-4 pt-1">
    <SkeletonBlock className="h-[180px]" />
    <SkeletonBlock className="h-4 w-2/5" />
    <SkeletonBlock className="h-6 w-4/5" />
    <SkeletonBlock className="h-20" />
  </Skeleton>
);

export const SaveDetailScreen = ({ route }: ScreenProps<'SaveDetail'>): ReactElement => (
  <SaveLoader saveId={route.params.saveId} skeleton={<DetailSkeleton />}>
    {save => <SaveDetail save={save} />}
  </SaveLoader>
);
