import type { Services } from '@/services/Services';
import { getAppScheme } from '@/utils/links/getAppScheme';

import { isBrowsableUrl } from './navigationPolicy';

/** With `system`, the phone picks the provider's app or the default browser. */
type OpenTarget = 'system' | 'inAppBrowser';

export async function selectOpenTarget({ linkOpener }: Services, url: string): Promise<OpenTarget> {
  if (!isBrowsableUrl(url)) return 'system';

  const scheme = getAppScheme(url);
  const hasProviderApp = scheme !== null && (await linkOpener.isAppInstalled(scheme));
  return hasProviderApp ? 'system' : 'inAppBrowser';
}
