import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import type { OutputFile } from '@/types/transfer';

/** Opens the share menu. Success means only that it opened: it also resolves on a cancel. */
export function useShareOutputFile(): UseMutationResult<void, Error, OutputFile> {
  const { shareMenu } = useServices();

  return useMutation({ mutationFn: file => shareMenu.shareFile(file.uri, file.mime) });
}
