import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useIncomingShareHold } from '@/hooks/app/useIncomingShareHold';
import { type LongTask, useLongTask } from '@/hooks/data/useLongTask';
import type { Services } from '@/services/Services';
import type { StagedInput } from '@/services/transfer/readPickedFile';
import { deleteStagingDirectory } from '@/services/transfer/stagingDirectory';
import type { PickedFile } from '@/types/files';
import type { ReportProgress } from '@/types/task';

/** Runs `stageFile` at once and whenever `file` changes, and deletes its files on unmount. */
export function useStagedFile<Result extends StagedInput>(
  file: PickedFile,
  stageFile: (
    services: Services,
    file: PickedFile,
    reportProgress: ReportProgress
  ) => Promise<Result>
): LongTask<PickedFile, Result> {
  const services = useServices();
  // Staging only reads. An import checks the trial when it commits.
  const task = useLongTask(stageFile, { isAllowedWhenLocked: true });
  const startTask = useEffectEvent(task.start);
  const stagingUri = task.state.status === 'succeeded' ? task.state.result.stagingUri : null;
  // A save that was added during the review would make its counts and duplicates wrong.
  useIncomingShareHold(true);

  useEffect(() => startTask(file), [file]);

  useEffect(() => {
    if (stagingUri === null) return undefined;
    return () => void deleteStagingDirectory(services, stagingUri);
  }, [services, stagingUri]);

  return task;
}
