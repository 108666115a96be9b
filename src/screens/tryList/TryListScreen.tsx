import type { ReactElement } from 'react';

import { TryCardsSkeleton } from '@/components/tryLists/TryCardsSkeleton';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import type { ScreenProps } from '@/types/navigation';

import { TryListDetail } from './TryListDetail';
import { TryListLoader } from './TryListLoader';

const SKELETON = (
  <TryCardsSkeleton>
    <SkeletonBlock className="h-7 w-3/5" />
    <SkeletonBlock className="mb-8 h-40" />
  </TryCardsSkeleton>
);

export const TryListScreen = ({ route }: ScreenProps<'TryList'>): ReactElement => (
  <TryListLoader tryListId={route.params.tryListId} skeleton={SKELETON}>
    {content => <TryListDetail {...content} />}
  </TryListLoader>
);
