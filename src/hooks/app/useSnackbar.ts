import { useStores } from '@/context/StoresContext';
import type { SnackbarMessage } from '@/store/snackbarStore';

export function useSnackbar(): (message: SnackbarMessage) => void {
  return useStores().snackbar.getState().showSnackbar;
}
