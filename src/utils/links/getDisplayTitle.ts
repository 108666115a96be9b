import type { Save } from '@/types/save';

import { getDisplayHost } from './getDisplayHost';
import { getPathTitle } from './getPathTitle';
import { getUrlHandle } from './getUrlHandle';
import { parseHttpUrl } from './parseHttpUrl';
import { matchProvider } from './providers/matchProvider';

function getUrlTitle(url: string): string {
  const parsedUrl = parseHttpUrl(url);
  if (!parsedUrl) return url;

  const match = matchProvider(parsedUrl);
  const pathTitle = getPathTitle(parsedUrl, match);
  if (pathTitle) return pathTitle;

  const host = getDisplayHost(url);
  const handle = getUrlHandle(parsedUrl);
  return handle ? `${match?.provider.name ?? host} · ${handle}` : host;
}

/** Returns the personal title, else the original title, else the most readable part of the URL. */
export function getDisplayTitle(
  save: Pick<Save, 'url' | 'personalTitle' | 'originalTitle'>
): string {
  return save.personalTitle?.trim() || save.originalTitle?.trim() || getUrlTitle(save.url);
}
