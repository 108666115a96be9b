import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useStores } from '@/context/StoresContext';

import { useApplyEntitlement } from './useApplyEntitlement';

/** Queries the entitlement at launch, and whenever billing reports an approval or a refund. */
export function useEntitlementSync(): void {
  const { billing } = useServices();
  const { paywall } = useStores();
  const applyEntitlement = useApplyEntitlement();

  const syncEntitlement = useEffectEvent(async () => {
    const sequenceNumber = paywall.getState().allocateSequenceNumber();
    const [answer] = await Promise.allSettled([billing.isUnlocked()]);
    // A rejection says nothing about ownership, so an unlocked app stays unlocked offline.
    if (answer.status === 'fulfilled') applyEntitlement(answer.value, sequenceNumber);
  });

  useEffect(() => {
    void syncEntitlement();
    return billing.subscribe(() => void syncEntitlement());
  }, [billing]);
}
