import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MomentBadge } from '@/components/saves/MomentBadge';
import { ActionButton } from '@/components/ui/ActionButton';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { Typography } from '@/components/ui/Typography';
import { useStackNavigation } from '@/hooks/app/useStackNavigation';
import { useTopics } from '@/hooks/topics/useTopics';
import { useTrialGuard } from '@/hooks/trial/useTrialGuard';
import type { SaveAggregate } from '@/types/save';

import { DetailHeader } from './DetailHeader';
import { DetailHeadline } from './DetailHeadline';
import { DuplicateSection } from './DuplicateSection';

export const SaveDetail = ({ save }: { save: SaveAggregate }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const runWhenUnlocked = useTrialGuard();
  const topics = useTopics().data?.filter(topic => save.topicIds.includes(topic.id)) ?? [];

  const openEditForm = (): void =>
    runWhenUnlocked(() => navigation.navigate('EditSave', { saveId: save.id }));

  const editButton = (
    <ActionButton
      label={t('common.edit')}
      icon="create-outline"
      variant="secondary"
      onPress={openEditForm}
      className="flex-1"
    />
  );

  return (
    <ScrollScreen footer={editButton}>
      <DetailHeader save={save} />
      <DetailHeadline save={save} />
      {save.moments.length > 0 && (
        <Section title={t('saves.moments')}>
          <RowGroup>
            {save.moments.map(({ id, label, seconds }) => (
              <ListRow key={id} leading={<MomentBadge seconds={seconds} />} title={label} />
            ))}
          </RowGroup>
        </Section>
      )}
      {save.note !== '' && (
        <Section title={t('saves.note')}>
          <Card className="p-3.5">
            <Typography selectable>{save.note}</Typography>
          </Card>
        </Section>
      )}
      {topics.length > 0 && (
        <Section title={t('topics.title')}>
          <ChipGroup>
            {topics.map(({ id, name }) => (
              <Chip
                key={id}
                icon="albums-outline"
                label={name}
                onPress={() => navigation.push('Topic', { topicId: id })}
              />
            ))}
          </ChipGroup>
        </Section>
      )}
      <DuplicateSection save={save} />
    </ScrollScreen>
  );
};
