import type { SaveAggregate } from '@/types/save';
import type { ImportedSave } from '@/types/transfer';
import { groupByKey } from '@/utils/collections/groupByKey';
import { mergeSaves } from '@/utils/saves/mergeSaves';

/** Merges the saves of each link into the first one, which gets the Topics of all of them. */
export function foldRepeatedLinks(saves: readonly ImportedSave[]): ImportedSave[] {
  const savesByLink = groupByKey(saves, save => save.normalizedUrl);

  return [...savesByLink.values()].map(repeats => {
    const { topicIds, ...mergedSave } = repeats
      .map((save): SaveAggregate => ({ ...save, topicIds: [] }))
      .reduce(mergeSaves);
    return { ...mergedSave, topicNames: [...new Set(repeats.flatMap(save => save.topicNames))] };
  });
}
