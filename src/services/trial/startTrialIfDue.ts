import { hasSaves } from '@/database/saveRepository';
import type { Services } from '@/services/Services';
import type { AppStateStore } from '@/store/appStateStore';

/** Starts the trial once the vault holds a save, whether captured, imported or restored. */
export async function startTrialIfDue(
  { database, clock }: Services,
  appStateStore: AppStateStore
): Promise<void> {
  const { firstSaveAt, updateAppState } = appStateStore.getState();
  if (firstSaveAt === null && (await hasSaves(database))) {
    await updateAppState({ firstSaveAt: clock.getTime() });
  }
}
