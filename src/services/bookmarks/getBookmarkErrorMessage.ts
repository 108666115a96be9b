import type { TFunction } from 'i18next';

import {
  BYTES_PER_MEGABYTE,
  MAX_BOOKMARK_COUNT,
  MAX_BOOKMARK_FILE_BYTES,
} from '@/constants/limits';
import { cleanTitle } from '@/utils/links/cleanTitle';

import type { BookmarkFileError } from './BookmarkFileError';

const MAX_QUOTED_VALUE_LENGTH = 40;

export function getBookmarkErrorMessage(
  t: TFunction,
  { reason, location }: BookmarkFileError
): string {
  return t(`bookmarks.error.${reason}`, {
    rowNumber: location?.rowNumber,
    value: cleanTitle(location?.value ?? '', MAX_QUOTED_VALUE_LENGTH),
    maxMegabytes: MAX_BOOKMARK_FILE_BYTES / BYTES_PER_MEGABYTE,
    maxLinkCount: MAX_BOOKMARK_COUNT,
  });
}
