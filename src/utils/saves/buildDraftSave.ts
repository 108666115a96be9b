import type { PreviewResponse } from '@/types/preview';
import type { SaveHeadline } from '@/types/save';
import type { ParsedLink } from '@/utils/links/parseLink';

import { applyPreview } from './applyPreview';
import { buildSave } from './buildSave';
import type { DuplicateKeyFields } from './getDuplicateKeys';

/** Returns how `link` will look, and which duplicate keys it will have, once it is saved. */
export function buildDraftSave(
  link: ParsedLink,
  previewResponse?: PreviewResponse
): SaveHeadline & DuplicateKeyFields {
  const save = buildSave(link, 'draft', 0);
  return previewResponse ? applyPreview(save, previewResponse) : save;
}
