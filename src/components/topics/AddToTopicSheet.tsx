import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NamePickerSheet } from '@/components/forms/NamePickerSheet';
import { useAddSavesToTopic } from '@/hooks/topics/topicMutations';
import { type AddSavesProps, useAddSavesWithNotice } from '@/hooks/topics/useAddSavesWithNotice';

import { useTopicPickerSource } from './useTopicPickerSource';

export const AddToTopicSheet = (props: AddSavesProps): ReactElement => {
  const { t } = useTranslation();
  const addSavesToTopic = useAddSavesToTopic(props.saveIds);
  const addSaves = useAddSavesWithNotice(addSavesToTopic, props);
  const { source, createSheet } = useTopicPickerSource(({ id, name }) => addSaves(id, name));

  return (
    <>
      <NamePickerSheet
        {...source}
        title={t('topics.addTo')}
        pendingId={addSavesToTopic.pendingInput}
        onToggle={addSaves}
        onClose={props.onClose}
      />
      {createSheet}
    </>
  );
};
