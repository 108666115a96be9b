import { addSavesToTopic, removeSaveFromTopic } from '@/database/saveTopicRepository';
import { deleteTopic, renameTopic, reorderTopics } from '@/database/topicRepository';
import { useVaultMutation, type VaultMutation } from '@/hooks/data/useVaultMutation';
import type { TopicSummary } from '@/types/topic';

export function useRenameTopic(topicId: string): VaultMutation<string> {
  return useVaultMutation(({ database }, name) =>
    database.runInTransaction(transaction => renameTopic(transaction, topicId, name))
  );
}

export function useDeleteTopic(): VaultMutation<string> {
  return useVaultMutation(
    ({ database }, topicId) =>
      database.runInTransaction(transaction => deleteTopic(transaction, topicId)),
    { isAllowedWhenLocked: true }
  );
}

export function useReorderTopics(): VaultMutation<TopicSummary[]> {
  return useVaultMutation(({ database }, topics) =>
    reorderTopics(
      database,
      topics.map(topic => topic.id)
    )
  );
}

/** The input is the id of the Topic, and the result is the number of saves added. */
export function useAddSavesToTopic(saveIds: readonly string[]): VaultMutation<string, number> {
  return useVaultMutation(({ database }, topicId) =>
    database.runInTransaction(transaction => addSavesToTopic(transaction, topicId, saveIds))
  );
}

export function useRemoveSaveFromTopic(saveId: string): VaultMutation<string> {
  return useVaultMutation(({ database }, topicId) =>
    database.runInTransaction(transaction => removeSaveFromTopic(transaction, topicId, saveId))
  );
}
