import type { PreviewResponse } from '@/types/preview';
import { type ParsedLink, parseLink } from '@/utils/links/parseLink';

/** Returns the playback time in `link`, else in the URL that it redirects to, else null. */
export function getSharedSeconds(
  link: ParsedLink,
  previewResponse: PreviewResponse | undefined
): number | null {
  const resolvedUrl = previewResponse?.resolvedUrl;
  return link.startSeconds ?? (resolvedUrl ? parseLink(resolvedUrl).startSeconds : null);
}
