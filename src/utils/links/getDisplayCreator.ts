import type { Save } from '@/types/save';

import { getDisplayHost } from './getDisplayHost';
import { getUrlHandle } from './getUrlHandle';
import { parseHttpUrl } from './parseHttpUrl';

/** Returns the creator, else the handle or subreddit in the URL, else its host. */
export function getDisplayCreator(save: Pick<Save, 'url' | 'creator'>): string {
  if (save.creator) return save.creator;

  const url = parseHttpUrl(save.url);
  return (url && getUrlHandle(url)) ?? getDisplayHost(save.url);
}
