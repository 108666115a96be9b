import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { useStores } from '@/context/StoresContext';
import { useSnackbar } from '@/hooks/app/useSnackbar';
import { useTrialGuard } from '@/hooks/trial/useTrialGuard';
import type { Services } from '@/services/Services';
import { startTrialIfDue } from '@/services/trial/startTrialIfDue';

import { VAULT_QUERY_KEY } from './useVaultQuery';

interface VaultMutationOptions {
  /** True for the writes that stay available after the trial, such as deleting. */
  isAllowedWhenLocked?: boolean;
  /** Ignores calls while one is running, so that a double tap writes once. */
  isExclusive?: boolean;
}

interface MutationCallbacks<Result> {
  /** Runs after the commit, even if the calling component has unmounted. */
  onSuccess?: (result: Result) => void;
  /** Replaces the default error snackbar. */
  onError?: (error: Error) => void;
}

export interface VaultMutation<Input, Result = void> {
  /** When the trial has ended, this opens the paywall and writes after the unlock. */
  mutate: (input: Input, callbacks?: MutationCallbacks<Result>) => void;
  /** True until the write has committed and the queries on screen have reloaded. */
  isPending: boolean;
  /** The input of the pending write, for showing its result at once. */
  pendingInput: Input | undefined;
}

/** The one path for writes: it checks the trial, reports failures and refreshes every query. */
export function useVaultMutation<Input, Result = void>(
  write: (services: Services, input: Input) => Promise<Result>,
  { isAllowedWhenLocked = false, isExclusive = false }: VaultMutationOptions = {}
): VaultMutation<Input, Result> {
  const { t } = useTranslation();
  const services = useServices();
  const stores = useStores();
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();
  const runWhenUnlocked = useTrialGuard();
  const isRunningRef = useRef(false);

  const {
    mutate: startWrite,
    isPending,
    variables,
  } = useMutation({
    mutationFn: (request: { input: Input } & MutationCallbacks<Result>) =>
      write(services, request.input),
    onSuccess: (result, request) => request.onSuccess?.(result),
    onError: (error, request) => {
      if (request.onError) request.onError(error);
      else showSnackbar({ text: t('common.writeError'), icon: 'alert-circle-outline' });
    },
    onSettled: async () => {
      // A cancelled task can have committed part of its work, so failures refresh too.
      // Neither step may fail the write; start-up repeats the trial check.
      await Promise.allSettled([
        startTrialIfDue(services, stores.appState),
        queryClient.invalidateQueries({ queryKey: [VAULT_QUERY_KEY] }),
      ]);
      isRunningRef.current = false;
    },
  });

  const mutate = useCallback<VaultMutation<Input, Result>['mutate']>(
    (input, callbacks) => {
      const runWrite = (): void => {
        if (isExclusive && isRunningRef.current) return;
        isRunningRef.current = true;
        startWrite({ input, ...callbacks });
      };
      if (isAllowedWhenLocked) runWrite();
      else runWhenUnlocked(runWrite);
    },
    [isAllowedWhenLocked, isExclusive, runWhenUnlocked, startWrite]
  );

  return { mutate, isPending, pendingInput: isPending ? variables.input : undefined };
}
