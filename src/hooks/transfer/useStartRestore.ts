import { useOpenPickedFile } from './useOpenPickedFile';

/** Returns a function that asks for a backup and opens its review, also after the trial. */
export function useStartRestore(): () => void {
  return useOpenPickedFile('Restore');
}
