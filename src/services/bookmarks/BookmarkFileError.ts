type BookmarkFileErrorReason =
  | 'fileTooLarge'
  | 'tooManyLinks'
  | 'unreadableEncoding'
  | 'unsupportedFormat'
  | 'noLinks'
  | 'unclosedQuote'
  | 'ambiguousColumn'
  | 'ambiguousDate';

interface ErrorLocation {
  rowNumber: number;
  value: string;
}

/** A fault in a bookmark file that prevents the whole import, and that its user can correct. */
export class BookmarkFileError extends Error {
  readonly reason: BookmarkFileErrorReason;
  readonly location: ErrorLocation | undefined;

  constructor(reason: BookmarkFileErrorReason, location?: ErrorLocation) {
    super(`Bookmark file rejected: ${reason}${location ? ` in row ${location.rowNumber}` : ''}`);
    this.name = 'BookmarkFileError';
    this.reason = reason;
    this.location = location;
  }
}
