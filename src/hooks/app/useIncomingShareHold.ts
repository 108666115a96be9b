import { useEffect } from 'react';

import { useStores } from '@/context/StoresContext';

/** Keeps incoming shares queued while the caller is mounted and `isEnabled`. */
export function useIncomingShareHold(isEnabled: boolean): void {
  const { acquireHold } = useStores().incomingShare.getState();

  useEffect(() => (isEnabled ? acquireHold() : undefined), [acquireHold, isEnabled]);
}
