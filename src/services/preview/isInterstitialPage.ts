import { parseHttpUrl } from '@/utils/links/parseHttpUrl';
import { splitPath } from '@/utils/links/splitPath';

import { INTERSTITIAL_TITLES } from './interstitialTitles';
import { isHomeUrl } from './isHomeUrl';
import { isInterstitialUrl } from './isInterstitialUrl';
import { getPageText } from './page/getPageText';
import type { PageData } from './page/PageData';
import { foldName, TITLE_SEPARATOR_PATTERN } from './siteNames';

const FOLDED_TITLES = new Set(INTERSTITIAL_TITLES.map(foldName));

/** Matches the `403` of `403 Forbidden` and of `Error 403`. */
const STATUS_CODE_PATTERN = /\b(?:40[0-4]|410|429|50[0-4])\b/;

/** Matches a title that continues with the site's name, such as `Before you continue to YouTube`. */
const INTERSTITIAL_PREFIX_PATTERN =
  /^(?:before you continue to|bevor (?:sie|du) zu|antes de (?:ir|continuar) a|avant d.accéder à|перш ніж перейти|прежде чем перейти|checking your browser before|(?:log|sign) ?in ?to)(?: \S+){1,2}$/i;

/** Matches `article` and `video.other`; rejects `website`, which templates put on every page. */
const ITEM_TYPE_PATTERN = /^(?:article|video|music)/i;

/** Matches a script of a bot-challenge vendor, such as `https://ct.captcha-delivery.com/c.js`. */
const CHALLENGE_SCRIPT_PATTERN =
  /_cf_chl_opt|captcha-delivery\.com|_Incapsula_Resource|awswaf\.com|px-captcha|\/anubis\//;

/** Matches the `0; url=/next` of a meta refresh that leaves the page. */
const REFRESH_URL_PATTERN = /\burl\b/i;

const MAX_INTERSTITIAL_TEXT_LENGTH = 1_500;

function isInterstitialTitle(title: string): boolean {
  return title.split(TITLE_SEPARATOR_PATTERN).some(part => {
    const phrase = foldName(part.normalize('NFKC').replace(STATUS_CODE_PATTERN, ''));
    if (phrase === '') return STATUS_CODE_PATTERN.test(part);
    return FOLDED_TITLES.has(phrase) || INTERSTITIAL_PREFIX_PATTERN.test(part);
  });
}

/** A reference page about "404 Not Found" is long, and its URL names that subject. */
function isPageAboutTitle(page: PageData, url: URL, title: string): boolean {
  const slug = foldName(splitPath(url).at(-1) ?? '');
  const isLong = page.visibleTextLength > MAX_INTERSTITIAL_TEXT_LENGTH;
  return isLong && !page.hasPasswordField && slug !== '' && foldName(title).includes(slug);
}

/** Recognises an interstitial in any language, by what the page consists of. */
function hasInterstitialStructure(page: PageData, url: URL): boolean {
  const hasConsentForm = page.formActions.some(action =>
    parseHttpUrl(action)?.hostname.startsWith('consent.')
  );
  if (hasConsentForm) return true;
  if (page.visibleTextLength > MAX_INTERSTITIAL_TEXT_LENGTH) return false;

  const isScriptOnly =
    page.visibleTextLength === 0 && page.scripts.length > 0 && !page.values.has('description');
  return (
    page.hasPasswordField ||
    isInterstitialUrl(url) ||
    (isScriptOnly && !isHomeUrl(url)) ||
    REFRESH_URL_PATTERN.test(page.values.get('refresh') ?? '') ||
    page.scripts.some(script => CHALLENGE_SCRIPT_PATTERN.test(script))
  );
}

/** Returns whether `page` is a consent, login, bot-challenge or error page. */
export function isInterstitialPage(page: PageData, url: URL): boolean {
  const socialTitle = getPageText(page, 'og:title', 'twitter:title');
  if (socialTitle && ITEM_TYPE_PATTERN.test(page.values.get('og:type') ?? '')) return false;

  const hasInterstitialTitle = [socialTitle, getPageText(page, 'document:title')].some(
    title => title && isInterstitialTitle(title) && !isPageAboutTitle(page, url, title)
  );
  const hasMetadata = socialTitle !== null || page.jsonLdNodes.length > 0;
  return hasInterstitialTitle || (!hasMetadata && hasInterstitialStructure(page, url));
}
