import { addSavesToTopic, removeSaveFromTopic } from '@/database/saveTopicRepository';
import { deleteTopic, renameTopic, reorderTopics } from '@/database/topicRepository';
import { useVaultMutation, type VaultMutation } from '@/hooks/data/useVaultMutation';
import type { SaveTopic } from '@/types/topic';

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

export function useReorderTopics(): VaultMutation<readonly string[]> {
  return useVaultMutation(({ database }, topicIds) => reorderTopics(database, topicIds));
}

export function useAddSavesToTopic(saveIds: readonly string[]): VaultMutation<string, number> {
  return useVaultMutation(({ database }, topicId) =>
    database.runInTransaction(transaction => addSavesToTopic(transaction, topicId, saveIds))
  );
}

export function useRemoveSaveFromTopic(): VaultMutation<SaveTopic> {
  return useVaultMutation(({ database }, { topicId, saveId }) =>
    database.runInTransaction(transaction => removeSaveFromTopic(transaction, topicId, saveId))
  );
}
