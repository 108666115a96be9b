import type { SqlExecutor } from '@/types/sql';
import { type Topic, topicSchema, type TopicSummary } from '@/types/topic';
import { buildTopicKey } from '@/utils/text/buildTopicKey';

import { insertRows, selectValues } from './rows';
import { reindexSaves } from './searchIndex';

function listMemberSaveIds(executor: SqlExecutor, topicId: string): Promise<string[]> {
  const sql = 'SELECT saveId AS value FROM saveTopic WHERE topicId = ?';
  return selectValues<string>(executor, sql, [topicId]);
}

export function listTopics(executor: SqlExecutor): Promise<Topic[]> {
  return executor.selectAll<Topic>('SELECT id, name, position FROM topic ORDER BY position');
}

export function listTopicSummaries(executor: SqlExecutor): Promise<TopicSummary[]> {
  // The count reads indexes only, and the cover follows the index order to stop at its first match.
  return executor.selectAll<TopicSummary>(`
    SELECT id, name, position,
      (SELECT COUNT(*) FROM saveTopic
        WHERE topicId = topic.id
          AND saveId NOT IN (SELECT id FROM save WHERE archived = 1)) AS saveCount,
      (SELECT imageUrl FROM saveTopic CROSS JOIN save ON save.id = saveId
        WHERE topicId = topic.id AND archived = 0 AND imageUrl IS NOT NULL
        ORDER BY saveId LIMIT 1) AS coverImageUrl
    FROM topic ORDER BY position`);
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

/** Rejects when `name` is invalid, or when another Topic has the same `buildTopicKey(name)`. */
export async function renameTopic(
  transaction: SqlExecutor,
  topicId: string,
  name: string
): Promise<void> {
  await transaction.run('UPDATE topic SET name = ?, nameKey = ? WHERE id = ?', [
    topicSchema.shape.name.parse(name),
    buildTopicKey(name),
    topicId,
  ]);
  await reindexSaves(transaction, await listMemberSaveIds(transaction, topicId));
}

/** Deletes the Topic and its memberships. Its saves remain. */
export async function deleteTopic(transaction: SqlExecutor, topicId: string): Promise<void> {
  const saveIds = await listMemberSaveIds(transaction, topicId);
  await transaction.run('DELETE FROM topic WHERE id = ?', [topicId]);
  await reindexSaves(transaction, saveIds);
}

/** Sets each Topic's position to its index in `topicIds`, which must list every Topic. */
export function reorderTopics(executor: SqlExecutor, topicIds: readonly string[]): Promise<void> {
  return executor.run(
    'UPDATE topic SET position = item.key FROM json_each(?) AS item WHERE topic.id = item.value',
    [JSON.stringify(topicIds)]
  );
}
