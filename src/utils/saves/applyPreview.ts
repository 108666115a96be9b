import type { PreviewResponse } from '@/types/preview';
import type { ContentType, Save } from '@/types/save';
import { type ParsedLink, parseLink } from '@/utils/links/parseLink';

import { hasPreview } from './hasPreview';

function selectContentType(
  save: Save,
  finalLink: ParsedLink,
  declaredType: ContentType | null
): ContentType {
  // After the first preview, or when it differs from the link's, the type can be the user's choice.
  if (hasPreview(save) || save.contentType !== parseLink(save.url).contentType) {
    return save.contentType;
  }
  if (finalLink.contentType !== 'web') return finalLink.contentType;
  return declaredType ?? save.contentType;
}

/** Returns `save` with what `response` adds. A missing value never replaces a stored one. */
export function applyPreview<Target extends Save>(save: Target, response: PreviewResponse): Target {
  const { preview, resolvedUrl } = response;
  const finalLink = parseLink(resolvedUrl ?? save.url);
  const isRedirected = finalLink.normalizedUrl !== save.normalizedUrl;

  return {
    ...save,
    resolvedNormalizedUrl: isRedirected ? finalLink.normalizedUrl : save.resolvedNormalizedUrl,
    sourceKind: isRedirected ? finalLink.sourceKind : save.sourceKind,
    contentType: selectContentType(save, finalLink, preview?.contentType ?? null),
    originalTitle: preview?.title ?? save.originalTitle,
    creator: preview?.creator ?? save.creator,
    imageUrl: preview?.imageUrl ?? save.imageUrl,
  };
}
