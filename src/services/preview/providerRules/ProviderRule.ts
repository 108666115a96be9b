import type { ProviderMatch } from '@/utils/links/providers/matchProvider';

import type { PageData } from '../page/PageData';

/** A missing or null field falls back to the page's standard metadata. */
export interface ProviderFields {
  title?: string | null;
  creator?: string | null;
  imageUrl?: string | null;
}

export type ProviderRule = (page: PageData, match: ProviderMatch) => ProviderFields;
