import { isHttpUrl } from '@/utils/links/isHttpUrl';

import { decodeEntities } from './page/decodeEntities';
import { cleanPageText } from './page/getPageText';
import { listItemValues } from './page/jsonLd';
import type { PageData } from './page/PageData';
import { upgradeToHttps } from './upgradeToHttps';

const SOCIAL_IMAGE_KEYS = [
  'og:image',
  'og:image:secure_url',
  'og:image:url',
  'twitter:image',
  'twitter:image:src',
];
const OTHER_IMAGE_KEYS = ['link:image_src', 'itemprop:thumbnailurl', 'itemprop:image', 'thumbnail'];

function resolveUrl(reference: string | null | undefined, baseUrl: URL): URL | null {
  if (!reference || cleanPageText(reference) === null) return null;

  try {
    return new URL(decodeEntities(reference.trim()), baseUrl.href);
  } catch {
    return null;
  }
}

/** Returns `providerImageUrl`, else the first usable image of `page`, as an absolute http(s) URL. */
export function findImageUrl(
  page: PageData,
  url: URL,
  providerImageUrl?: string | null
): string | null {
  const baseUrl = resolveUrl(page.values.get('document:base'), url) ?? url;
  const candidates = [
    providerImageUrl,
    ...SOCIAL_IMAGE_KEYS.map(key => page.values.get(key)),
    ...listItemValues(page.jsonLdNodes, ['image', 'thumbnailUrl'], 'url'),
    ...OTHER_IMAGE_KEYS.map(key => page.values.get(key)),
  ];

  for (const candidate of candidates) {
    const resolvedUrl = resolveUrl(candidate, baseUrl);
    const imageUrl = resolvedUrl && upgradeToHttps(resolvedUrl);
    if (imageUrl && isHttpUrl(imageUrl)) return imageUrl;
  }
  return null;
}
