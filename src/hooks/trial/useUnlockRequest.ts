import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import type { Billing, PurchaseResult } from '@/types/billing';

import { useApplyEntitlement } from './useApplyEntitlement';

type UnlockMethod = 'purchase' | 'restore';

export type UnlockOutcome = PurchaseResult | 'nothingToRestore' | 'unreachable';
export type UnlockRequest = UseMutationResult<UnlockOutcome, Error, UnlockMethod>;

async function requestUnlock(billing: Billing, method: UnlockMethod): Promise<UnlockOutcome> {
  try {
    if (method === 'purchase') return await billing.purchase();
    return (await billing.restore()) ? 'purchased' : 'nothingToRestore';
  } catch {
    return 'unreachable';
  }
}

/** Buys or restores the unlock. Every outcome but `purchased` leaves the lock unchanged. */
export function useUnlockRequest(): UnlockRequest {
  const { billing, systemUi } = useServices();
  const applyEntitlement = useApplyEntitlement();

  return useMutation({
    mutationFn: method => requestUnlock(billing, method),
    onSuccess: outcome => {
      if (outcome !== 'purchased') return;

      applyEntitlement(true);
      systemUi.playHaptic('success');
    },
  });
}
