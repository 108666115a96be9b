export type TransferErrorReason =
  | 'unreadable'
  | 'newerVersion'
  | 'unexpectedPackage'
  | 'unexpectedBackup'
  | 'tooLarge'
  | 'insufficientSpace';

/** A refusal to read or write a file. `reason` selects the message that the user sees. */
export class TransferError extends Error {
  readonly reason: TransferErrorReason;

  constructor(reason: TransferErrorReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'TransferError';
    this.reason = reason;
  }
}
