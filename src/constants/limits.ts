export const BYTES_PER_MEGABYTE = 1024 * 1024;

// Capture
export const MAX_SHARED_TEXT_LENGTH = 100_000;
export const MAX_LINKS_PER_SHARE = 100;
export const MAX_URL_LENGTH = 8_192;
export const PREVIEW_TIMEOUT_MS = 6_000;
export const MAX_PREVIEW_BYTES = 2 * BYTES_PER_MEGABYTE;
export const MAX_CONCURRENT_PREVIEWS = 3;

// Fields
export const MAX_TITLE_LENGTH = 500;
export const MAX_NOTE_LENGTH = 50_000;
export const MAX_CHECKLIST_TEXT_LENGTH = 200;
export const MAX_MOMENT_LABEL_LENGTH = 80;
export const MAX_LINK_LABEL_LENGTH = 200;
export const MAX_TOPIC_NAME_LENGTH = 40;
export const MAX_TRY_LIST_NAME_LENGTH = 60;
export const MAX_ATTACHMENT_BYTES = 25 * BYTES_PER_MEGABYTE;
/** Edit Save renders every row, so a larger paste of chapters or steps would freeze it. */
export const MAX_ROWS_PER_PASTE = 200;

// Lists
export const VAULT_PAGE_SIZE = 50;
export const MAX_HISTORY_EVENTS = 50;

// Search
/** About two screens of result cards. Each keystroke loads and highlights this many. */
export const SEARCH_PAGE_SIZE = 10;
export const MAX_QUERY_LENGTH = 200;
/** More matches are shown as "200+". */
export const MAX_COUNTED_MATCHES = 200;
export const MAX_RECENT_SEARCHES = 10;

// Import and restore
export const MAX_BOOKMARK_FILE_BYTES = 50 * BYTES_PER_MEGABYTE;
export const MAX_BOOKMARK_COUNT = 100_000;
export const MAX_ARCHIVE_ENTRIES = 100_000;
export const MAX_MANIFEST_BYTES = 128 * BYTES_PER_MEGABYTE;

export const TRIAL_DURATION_DAYS = 14;
