import { useVaultMutation, type VaultMutation } from '@/hooks/data/useVaultMutation';
import { type CaptureRequest, captureSave, captureSaves } from '@/services/capture/captureSaves';
import type { SaveAggregate } from '@/types/save';

export function useCaptureSave(): VaultMutation<CaptureRequest, 'saved' | 'duplicate'> {
  return useVaultMutation(captureSave, { isExclusive: true });
}

export function useCaptureSaves(): VaultMutation<readonly SaveAggregate[]> {
  return useVaultMutation(captureSaves, { isExclusive: true });
}
