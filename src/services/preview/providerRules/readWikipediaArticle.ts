import type { ProviderMatch } from '@/utils/links/providers/matchProvider';

import type { ProviderFields } from './ProviderRule';
import { getPageText } from '../page/getPageText';
import type { PageData } from '../page/PageData';

/** Matches `Борщ — Вікіпедія` and `Pan - Wikipedia, la enciclopedia libre`; captures the subject. */
const ARTICLE_TITLE_PATTERN = /^(.+) [-–—] /;

/** The JSON-LD author of every article is "Contributors to Wikimedia projects", so it is ignored. */
export function readWikipediaArticle(page: PageData, { provider }: ProviderMatch): ProviderFields {
  const pageTitle = getPageText(page, 'og:title', 'document:title') ?? '';
  return { title: ARTICLE_TITLE_PATTERN.exec(pageTitle)?.[1], creator: provider.name };
}
