import { findOrCreateTopic } from '@/database/topicRepository';
import { useVaultMutation, type VaultMutation } from '@/hooks/data/useVaultMutation';
import type { Topic } from '@/types/topic';

export function useCreateTopic(): VaultMutation<string, Topic> {
  return useVaultMutation(
    ({ database, generateId }, name) =>
      database.runInTransaction(transaction => findOrCreateTopic(transaction, name, generateId)),
    { isExclusive: true }
  );
}
