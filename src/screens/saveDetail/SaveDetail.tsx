import type { ReactElement } from 'react';

import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useStackNavigation } from '@/hooks/app/useStackNavigation';
import { useTrialGuard } from '@/hooks/trial/useTrialGuard';
import type { EditSection } from '@/types/navigation';
import type { SaveAggregate } from '@/types/save';

import { ContextSections } from './ContextSections';
import { DetailActions } from './DetailActions';
import { DetailHeader } from './DetailHeader';
import { DetailHeadline } from './DetailHeadline';
import { DuplicateSection } from './DuplicateSection';
import { EmptySectionChips } from './EmptySectionChips';
import { LinkSection } from './LinkSection';
import { MembershipSection } from './MembershipSection';
import { ViewStatusSection } from './ViewStatusSection';

export const SaveDetail = ({ save }: { save: SaveAggregate }): ReactElement => {
  const navigation = useStackNavigation();
  const runWhenUnlocked = useTrialGuard();

  const openEditForm = (section?: EditSection): void =>
    runWhenUnlocked(() => navigation.navigate('EditSave', { saveId: save.id, section }));

  return (
    <ScrollScreen footer={<DetailActions save={save} onEdit={openEditForm} />}>
      <DetailHeader save={save} />
      <DetailHeadline save={save} />
      <ContextSections save={save} onAdd={openEditForm} />
      <EmptySectionChips save={save} onAdd={openEditForm} />
      <MembershipSection save={save} />
      <ViewStatusSection save={save} />
      <LinkSection save={save} />
      <DuplicateSection save={save} />
    </ScrollScreen>
  );
};
