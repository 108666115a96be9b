import { useEffect, useRef, useState } from 'react';

import type { Services } from '@/services/Services';
import type { ReportProgress, TaskProgress } from '@/types/task';

import { useVaultMutation } from './useVaultMutation';

/** The longest that work runs before touches and rendering get a turn. */
const YIELD_INTERVAL_MS = 50;

type TaskState<Result> =
  | { status: 'idle' }
  | { status: 'running'; progress: TaskProgress | null }
  | { status: 'succeeded'; result: Result }
  | { status: 'failed'; error: Error };

export interface LongTask<Input, Result> {
  /** Returns to `idle` once a cancellation has taken effect. */
  state: TaskState<Result>;
  start: (input: Input, onSuccess?: (result: Result) => void) => void;
  cancel: () => void;
}

function createProgressReporter(
  isCancelled: () => boolean,
  onProgress: (progress: TaskProgress) => void
): ReportProgress {
  let lastStage: TaskProgress['stage'] | undefined;
  let lastYieldTime = 0;

  return async progress => {
    const isCommitting = lastStage === 'commit';
    if (progress.stage !== lastStage || performance.now() - lastYieldTime >= YIELD_INTERVAL_MS) {
      lastStage = progress.stage;
      onProgress(progress);
      await new Promise(resolve => setTimeout(resolve, 0));
      lastYieldTime = performance.now();
    }
    if (isCancelled() && !isCommitting)
      throw new Error(`Task cancelled in stage ${progress.stage}`);
  };
}

/** Runs work with progress and Cancel, through the mutation path. Unmounting cancels it. */
export function useLongTask<Input, Result>(
  run: (services: Services, input: Input, reportProgress: ReportProgress) => Promise<Result>,
  { isAllowedWhenLocked = false } = {}
): LongTask<Input, Result> {
  const [state, setState] = useState<TaskState<Result>>({ status: 'idle' });
  const isCancelledRef = useRef(false);

  const cancel = (): void => {
    isCancelledRef.current = true;
  };
  useEffect(() => cancel, []);

  const { mutate } = useVaultMutation(
    (services, input: Input) => {
      isCancelledRef.current = false;
      setState({ status: 'running', progress: null });
      const reportProgress = createProgressReporter(
        () => isCancelledRef.current,
        progress => setState({ status: 'running', progress })
      );
      return run(services, input, reportProgress);
    },
    { isAllowedWhenLocked, isExclusive: true }
  );

  const start: LongTask<Input, Result>['start'] = (input, onSuccess) =>
    mutate(input, {
      onSuccess: result => {
        setState({ status: 'succeeded', result });
        onSuccess?.(result);
      },
      onError: error =>
        setState(isCancelledRef.current ? { status: 'idle' } : { status: 'failed', error }),
    });

  return { state, start, cancel };
}
