import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NameSheet } from '@/components/forms/NameSheet';
import {
  RenameDeleteMenu,
  type RenameDeleteMenuOptions,
} from '@/components/topics/RenameDeleteMenu';
import { MAX_TOPIC_NAME_LENGTH } from '@/constants/limits';
import { useDeleteTopic, useRenameTopic } from '@/hooks/topics/topicMutations';
import { useTopicNameValidator } from '@/hooks/topics/useTopicNameValidator';
import type { Topic } from '@/types/topic';

interface RenameTopicSheetProps {
  topic: Topic;
  onClose: () => void;
}

const RenameTopicSheet = ({ topic, onClose }: RenameTopicSheetProps): ReactElement => {
  const { t } = useTranslation();
  const renameTopic = useRenameTopic(topic.id);
  const validateName = useTopicNameValidator(topic.id);

  return (
    <NameSheet
      title={t('topics.renameTitle')}
      initialName={topic.name}
      maxLength={MAX_TOPIC_NAME_LENGTH}
      submitLabel={t('common.rename')}
      validateName={validateName}
      onSubmit={name => renameTopic.mutate(name, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
};

export const TopicMenuButton = ({
  topic,
  ...options
}: RenameDeleteMenuOptions & { topic: Topic }): ReactElement => {
  const deleteTopic = useDeleteTopic();

  return (
    <RenameDeleteMenu
      {...options}
      namespace="topics"
      entity={topic}
      deleteMutation={deleteTopic}
      renderRenameSheet={onClose => <RenameTopicSheet topic={topic} onClose={onClose} />}
    />
  );
};
