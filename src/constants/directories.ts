/** Holds attachment files. Relative to `FileSystem.documentDirectory`. */
export const ATTACHMENT_DIRECTORY = 'attachments';

/** Holds one marker file for each unfinished file operation. Relative to `documentDirectory`. */
export const PENDING_OPERATION_DIRECTORY = 'pending-operations';

/** Holds staged imports and exported files until the next launch. Relative to `cacheDirectory`. */
export const STAGING_DIRECTORY = 'staging';
