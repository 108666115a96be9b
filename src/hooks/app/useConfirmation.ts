import { useStores } from '@/context/StoresContext';
import type { ConfirmationRequest } from '@/store/confirmationStore';

export function useConfirmation(): (request: ConfirmationRequest) => void {
  return useStores().confirmation.getState().requestConfirmation;
}
