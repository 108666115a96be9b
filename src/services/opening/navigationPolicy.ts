import { parseHttpUrl } from '@/utils/links/parseHttpUrl';

/** `external` hands the URL to the system browser. */
type NavigationAction = 'load' | 'external' | 'block';

/** The URLs of iframes whose content comes from the parent page. */
const INLINE_FRAME_URLS = ['about:blank', 'about:srcdoc'];

/**
 * Returns whether the in-app browser can show `url`. Phones block plain http in a WebView, and
 * Android's WebView downloads a PDF to public storage instead of rendering it.
 */
export function isBrowsableUrl(url: string): boolean {
  const parsedUrl = parseHttpUrl(url);
  return parsedUrl?.protocol === 'https:' && !parsedUrl.pathname.toLowerCase().endsWith('.pdf');
}

/** Decides a navigation that a page requests. No iframe or custom scheme can leave the app. */
export function getNavigationAction(url: string, isTopFrame: boolean): NavigationAction {
  if (isBrowsableUrl(url)) return 'load';
  if (!isTopFrame) return INLINE_FRAME_URLS.includes(url) ? 'load' : 'block';
  return parseHttpUrl(url) ? 'external' : 'block';
}
