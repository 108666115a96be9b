import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NameSheet, type NameSheetProps } from '@/components/forms/NameSheet';
import { MAX_TOPIC_NAME_LENGTH } from '@/constants/limits';
import { useCreateTopic } from '@/hooks/topics/useCreateTopic';
import type { Topic } from '@/types/topic';

interface NewTopicSheetProps extends Pick<NameSheetProps, 'initialName' | 'validateName'> {
  /** Receives the new Topic, or the existing one that has this name. */
  onCreate: (topic: Topic) => void;
  onClose: () => void;
}

export const NewTopicSheet = ({
  onCreate,
  onClose,
  ...nameProps
}: NewTopicSheetProps): ReactElement => {
  const { t } = useTranslation();
  const createTopic = useCreateTopic();

  const handleCreated = (topic: Topic): void => {
    onClose();
    onCreate(topic);
  };

  return (
    <NameSheet
      {...nameProps}
      title={t('topics.newTopic')}
      placeholder={t('topics.namePlaceholder')}
      maxLength={MAX_TOPIC_NAME_LENGTH}
      submitLabel={t('topics.create')}
      onSubmit={name => createTopic.mutate(name, { onSuccess: handleCreated })}
      onClose={onClose}
    />
  );
};
