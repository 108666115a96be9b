import { useTranslation } from 'react-i18next';

import { buildTopicKey } from '@/utils/text/buildTopicKey';

import { useTopics } from './useTopics';

/** Returns a validator that refuses the name of any Topic except `renamedTopicId`. */
export function useTopicNameValidator(
  renamedTopicId?: string
): (name: string) => string | undefined {
  const { t } = useTranslation();
  const topics = useTopics().data;

  return name => {
    const nameKey = buildTopicKey(name);
    const conflictingTopic = topics?.find(
      topic => topic.id !== renamedTopicId && buildTopicKey(topic.name) === nameKey
    );
    return conflictingTopic && t('topics.nameTaken', { name: conflictingTopic.name });
  };
}
