import { useTrialGuard } from '@/hooks/trial/useTrialGuard';

import { useOpenPickedFile } from './useOpenPickedFile';

/** Returns a function that asks for a file and opens its import review. */
export function useStartImport(): () => void {
  const openPickedFile = useOpenPickedFile('Import');
  const runWhenUnlocked = useTrialGuard();

  return () => runWhenUnlocked(openPickedFile);
}
