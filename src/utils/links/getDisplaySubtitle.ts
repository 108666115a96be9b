import type { SaveHeadline } from '@/types/save';

import { getDisplayCreator } from './getDisplayCreator';
import { getDisplayTitle } from './getDisplayTitle';

/** Matches the `https://www.` of `https://www.instagram.com/reel/C9xTm4PoLqA/`. */
const URL_PREFIX_PATTERN = /^https?:\/\/(www\.)?/i;

/** Returns the creator or, where that would only repeat the title, the link itself. */
export function getDisplaySubtitle(save: SaveHeadline): string {
  const creator = getDisplayCreator(save);
  return creator === getDisplayTitle(save) ? save.url.replace(URL_PREFIX_PATTERN, '') : creator;
}
