export interface TaskProgress {
  /** `commit` is the final transaction: once it is reported, the task cannot be cancelled. */
  stage: 'reading' | 'saves' | 'attachments' | 'previews' | 'archive' | 'verification' | 'commit';
  completedCount: number;
  /** 0 when the stage has no countable steps. */
  totalCount: number;
}

/** Long work awaits this between steps. It yields to the UI, and rejects after a cancellation. */
export type ReportProgress = (progress: TaskProgress) => Promise<void>;
