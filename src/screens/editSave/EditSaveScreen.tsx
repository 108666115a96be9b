import type { ReactElement } from 'react';

import { SaveLoader } from '@/components/saves/SaveLoader';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useIncomingShareHold } from '@/hooks/app/useIncomingShareHold';
import type { ScreenProps } from '@/types/navigation';

import { SaveEditor } from './SaveEditor';

const FormSkeleton = (): ReactElement => (
  <Skeleton className="gap-11 px-4 pt-12">
    <SkeletonBlock className="h-12" />
    <SkeletonBlock className="h-20" />
    <SkeletonBlock className="h-28" />
  </Skeleton>
);

export const EditSaveScreen = ({ route }: ScreenProps<'EditSave'>): ReactElement => {
  const { saveId, section, incomingSave } = route.params;
  useIncomingShareHold(true);

  return (
    <SaveLoader saveId={saveId} skeleton={<FormSkeleton />}>
      {save => <SaveEditor save={save} section={section} incomingSave={incomingSave} />}
    </SaveLoader>
  );
};
