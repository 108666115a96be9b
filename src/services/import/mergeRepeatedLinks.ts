import type { SaveAggregate } from '@/types/save';
import type { ImportedSave } from '@/types/transfer';
import { groupByKey } from '@/utils/collections/groupByKey';
import { splitIntoBatches } from '@/utils/collections/splitIntoBatches';
import { mergeSaves } from '@/utils/saves/mergeSaves';

/** Each merge scans the note so far, so one pass over thousands of repeats would be quadratic. */
const MERGE_BATCH_SIZE = 300;

function mergeRepeats(repeats: readonly ImportedSave[]): ImportedSave {
  const aggregates = repeats.map((save): SaveAggregate => ({ ...save, topicIds: [] }));
  const { topicIds, ...mergedSave } = splitIntoBatches(aggregates, MERGE_BATCH_SIZE)
    .map(batch => batch.reduce(mergeSaves))
    .reduce(mergeSaves);
  return { ...mergedSave, topicNames: [...new Set(repeats.flatMap(save => save.topicNames))] };
}

/** Merges the saves of each link into the first one, which gets the Topics of all of them. */
export function mergeRepeatedLinks(saves: readonly ImportedSave[]): ImportedSave[] {
  return [...groupByKey(saves, save => save.normalizedUrl).values()].map(mergeRepeats);
}
