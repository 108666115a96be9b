import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

import { insertRows } from '@/database/rows';
import { writeSaveAggregates } from '@/database/saveAggregateRepository';
import { reindexSaves } from '@/database/searchIndex';
import { insertTopics } from '@/database/topicRepository';
import type { PlatformAdapters } from '@/platform/PlatformAdapters';
import { APP_STATE_STORAGE_KEY } from '@/store/appStateStore';
import type { OpenEvent } from '@/types/activity';
import type { SaveAggregate } from '@/types/save';
import type { TryEntry } from '@/types/tryList';
import type { DevelopmentHost } from '@dev/DevelopmentHost';
import type { FakePreviewFetcher } from '@dev/fakes/createFakePreviewFetcher';

import { buildSampleResponse, buildSampleSave, getSampleSaveId } from './buildSampleSave';
import { COOKING_SAVES } from './cookingSaves';
import { eraseAppData } from './eraseAppData';
import { MAKING_SAVES } from './makingSaves';
import { MUSIC_SAVES } from './musicSaves';
import { SAMPLE_TOPIC_NAMES, SAMPLE_TRY_LISTS } from './sampleTypes';
import { UNSAVED_SAMPLE_LINKS } from './unsavedLinks';

const SAMPLE_SAVES = [...MUSIC_SAVES, ...COOKING_SAVES, ...MAKING_SAVES];
const RECENT_SEARCH_TEXTS = ['thumb', 'stone grits', 'miso'];

export function registerSamplePreviews(fetcher: FakePreviewFetcher, host: DevelopmentHost): void {
  for (const link of [...SAMPLE_SAVES, ...UNSAVED_SAMPLE_LINKS]) {
    fetcher.setResponse(link.url, buildSampleResponse(host, link));
  }
}

function buildTryEntries(): TryEntry[] {
  return SAMPLE_SAVES.flatMap((sample, position) => {
    if (!sample.tryEntry) return [];
    const [tryListId, outcome, resultNote = ''] = sample.tryEntry;
    const saveId = getSampleSaveId(sample);
    return { id: `entry-${saveId}`, tryListId, saveId, outcome, resultNote, position };
  });
}

function buildOpenEvent(save: SaveAggregate, currentTime: number): OpenEvent {
  const openedAt = Math.round((save.createdAt + 2 * currentTime) / 3);
  return {
    id: `event-${save.id}`,
    saveId: save.id,
    momentId: save.moments[1]?.id ?? null,
    openedAt,
  };
}

/** Replaces the app's data with the sample vault, five days into the trial. */
export async function loadSampleVault(
  adapters: PlatformAdapters,
  host: DevelopmentHost
): Promise<void> {
  const database = await eraseAppData(adapters);
  const currentTime = adapters.clock.getTime();
  const saves = await Promise.all(
    SAMPLE_SAVES.map(sample => buildSampleSave(host, sample, currentTime))
  );
  const topics = SAMPLE_TOPIC_NAMES.map((name, position) => ({ id: name, name, position }));
  const tryLists = Object.entries(SAMPLE_TRY_LISTS).map(([id, tryList], index) => ({
    ...tryList,
    id,
    createdAt: currentTime - index,
  }));
  const openEvents = saves
    .filter(save => save.viewStatus === 'Viewed')
    .map(save => buildOpenEvent(save, currentTime));
  const recentSearches = RECENT_SEARCH_TEXTS.map((text, index) => ({
    text,
    usedAt: currentTime - index,
  }));

  await database.runInTransaction(async transaction => {
    await insertTopics(transaction, topics);
    await writeSaveAggregates(transaction, saves);
    await insertRows(transaction, 'tryList', tryLists);
    await insertRows(transaction, 'tryEntry', buildTryEntries());
    await insertRows(transaction, 'openEvent', openEvents);
    await insertRows(transaction, 'recentSearch', recentSearches);
    await reindexSaves(transaction, SAMPLE_SAVES.map(getSampleSaveId));
  });

  const appState = {
    hasSeenOnboarding: true,
    firstSaveAt: currentTime - hoursToMilliseconds(5 * 24),
  };
  await adapters.keyValueStorage.setItem(APP_STATE_STORAGE_KEY, JSON.stringify(appState));
}
