import type { SqlExecutor } from '@/types/sql';
import { type Topic, topicSchema } from '@/types/topic';
import { buildTopicKey } from '@/utils/text/buildTopicKey';

import { insertRows } from './rows';

export function listTopics(executor: SqlExecutor): Promise<Topic[]> {
  return executor.selectAll<Topic>('SELECT id, name, position FROM topic ORDER BY position');
}

export function insertTopics(executor: SqlExecutor, topics: readonly Topic[]): Promise<void> {
  const rows = topics.map(topic => ({ ...topic, nameKey: buildTopicKey(topic.name) }));
  return insertRows(executor, 'topic', rows);
}

/** Returns one Topic for each of `names`, in order. Missing Topics are appended to the list. */
export async function findOrCreateTopics(
  transaction: SqlExecutor,
  names: readonly string[],
  generateId: () => string
): Promise<Topic[]> {
  const existingTopics = await listTopics(transaction);
  const topicsByKey = new Map(existingTopics.map(topic => [buildTopicKey(topic.name), topic]));
  const firstFreePosition = (existingTopics.at(-1)?.position ?? -1) + 1;
  const createdTopics: Topic[] = [];

  const topics = names.map(name => {
    const key = buildTopicKey(name);
    const knownTopic = topicsByKey.get(key);
    if (knownTopic) return knownTopic;

    const position = firstFreePosition + createdTopics.length;
    const topic = topicSchema.parse({ id: generateId(), name, position });
    topicsByKey.set(key, topic);
    createdTopics.push(topic);
    return topic;
  });

  await insertTopics(transaction, createdTopics);
  return topics;
}

export async function findOrCreateTopic(
  transaction: SqlExecutor,
  name: string,
  generateId: () => string
): Promise<Topic> {
  const [topic] = await findOrCreateTopics(transaction, [name], generateId);
  if (!topic) throw new Error(`findOrCreateTopics returned no Topic for name "${name}"`);
  return topic;
}
