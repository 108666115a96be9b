import type { TFunction } from 'i18next';

import { MAX_LINKS_PER_SHARE, MAX_SHARED_TEXT_LENGTH, MAX_URL_LENGTH } from '@/constants/limits';
import type { SharedTextErrorReason } from '@/utils/links/parseSharedText';

export function getSharedTextErrorMessage(t: TFunction, reason: SharedTextErrorReason): string {
  return t(`capture.linkError.${reason}`, {
    maxTextLength: MAX_SHARED_TEXT_LENGTH,
    maxLinkCount: MAX_LINKS_PER_SHARE,
    maxUrlLength: MAX_URL_LENGTH,
  });
}
