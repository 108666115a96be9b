import { randomUUID } from 'node:crypto';

import { openDatabase } from '@/database/openDatabase';
import { APP_STATE_STORAGE_KEY } from '@/store/appStateStore';
import type { AppState } from '@/types/appState';
import { createFakeAdapters } from '@dev/fakes/createFakeAdapters';
import { createNodeSqlDriver } from '@dev/fakes/createNodeSqlDriver';

/** Noon on 15 March 2027, local time. */
export const TEST_START_TIME = new Date(2027, 2, 15, 12).getTime();

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

/** A simulated phone with an empty vault, past onboarding. It also serves as `Services`. */
export async function createTestDevice(appState: Partial<AppState> = {}) {
  // Each reading is a millisecond later, so that consecutive writes have a defined order.
  let currentTime = TEST_START_TIME;
  const adapters = createFakeAdapters({
    sqlDriver: createNodeSqlDriver(),
    generateId: randomUUID,
    getBaseTime: () => currentTime++,
    WebPage: () => null,
  });
  const storedState = JSON.stringify({ hasSeenOnboarding: true, ...appState });
  await adapters.keyValueStorage.setItem(APP_STATE_STORAGE_KEY, storedState);

  return { ...adapters, database: await openDatabase(adapters.sqlDriver) };
}
