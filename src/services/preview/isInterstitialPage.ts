import { parseHttpUrl } from '@/utils/links/parseHttpUrl';
import { splitPath } from '@/utils/links/splitPath';

import { INTERSTITIAL_TITLES } from './interstitialTitles';
import { isHomeUrl } from './isHomeUrl';
import { isInterstitialUrl } from './isInterstitialUrl';
import { getPageText } from './page/getPageText';
import { listItemValues } from './page/jsonLd';
import type { PageData } from './page/PageData';
import { foldName, TITLE_SEPARATOR_PATTERN } from './siteNames';

const FOLDED_TITLES = new Set(INTERSTITIAL_TITLES.map(foldName));

/** Matches the `403` of `403 Forbidden` and of `Error 403`. */
const STATUS_CODE_PATTERN = /\b(?:40[0-5]|410|429|50[0-4])\b/;

/** Matches a title that continues with the site's name, such as `Before you continue to YouTube`. */
const INTERSTITIAL_PREFIX_PATTERN =
  /^(?:before you continue to|bevor (?:sie|du) zu|antes de (?:ir|continuar) a|avant d.accéder à|перш ніж перейти|прежде чем перейти|checking your browser before|(?:log|sign) ?in ?to)(?: \S+){1,2}$/i;

/** Matches `video.other`; rejects `website` and `article`, which templates put on every page. */
const MEDIA_TYPE_PATTERN = /^(?:video|music)/i;

/** Matches a script of a bot-challenge vendor, such as `https://ct.captcha-delivery.com/c.js`. */
const CHALLENGE_SCRIPT_PATTERN =
  /_cf_chl_opt|captcha-delivery\.com|_Incapsula_Resource|awswaf\.com|px-captcha|\/anubis\//;

/** Matches the `0; url=/next` of a meta refresh that leaves the page. */
const REFRESH_URL_PATTERN = /\burl\b/i;

/** Matches the wording of a challenge, such as `verify that you are not a robot`. */
const CHALLENGE_TEXT_PATTERN =
  /you(?: are|.re) (?:not )?(?:a )?(?:human|robot|bot)\b|(?:checking|verifying) (?:your )?browser|(?:requires|enable) (?:javascript and )?cookies|unusual traffic|kein roboter|no eres un robot|pas un robot|не робот/i;

function isInterstitialTitle(title: string): boolean {
  return title.split(TITLE_SEPARATOR_PATTERN).some(part => {
    const phrase = foldName(part.normalize('NFKC').replace(STATUS_CODE_PATTERN, ''));
    if (phrase === '') return STATUS_CODE_PATTERN.test(part);
    return FOLDED_TITLES.has(phrase) || INTERSTITIAL_PREFIX_PATTERN.test(part);
  });
}

/** A song can be called "Just a Moment", and an essay "Access Denied". */
function isPublishedItem(page: PageData): boolean {
  return (
    MEDIA_TYPE_PATTERN.test(page.values.get('og:type') ?? '') ||
    page.values.has('article:published_time') ||
    listItemValues(page.jsonLdNodes, ['author', 'partOfSeries']).length > 0
  );
}

/** A reference page about "404 Not Found" is long, and its URL names that subject. */
function isPageAboutTitle(page: PageData, url: URL, title: string): boolean {
  const slug = foldName(splitPath(url).at(-1)?.split('.')[0] ?? '');
  const isLong = page.shortText === null;
  return isLong && !page.hasPasswordField && slug !== '' && foldName(title).includes(slug);
}

/** Recognises an interstitial in any language, by what the page consists of. */
function hasInterstitialStructure(page: PageData, url: URL): boolean {
  const hasConsentForm = page.formActions.some(action =>
    parseHttpUrl(action)?.hostname.startsWith('consent.')
  );
  if (hasConsentForm) return true;
  if (page.shortText === null) return false;

  const isScriptOnly =
    page.shortText === '' && page.scripts.length > 0 && !page.values.has('description');
  return (
    page.hasPasswordField ||
    isInterstitialUrl(url) ||
    (isScriptOnly && !isHomeUrl(url)) ||
    CHALLENGE_TEXT_PATTERN.test(page.shortText) ||
    REFRESH_URL_PATTERN.test(page.values.get('refresh') ?? '') ||
    page.scripts.some(script => CHALLENGE_SCRIPT_PATTERN.test(script))
  );
}

/** Returns whether `page` is a consent, login, bot-challenge or error page. */
export function isInterstitialPage(page: PageData, url: URL): boolean {
  const socialTitle = getPageText(page, 'og:title', 'twitter:title');
  if (socialTitle && isPublishedItem(page)) return false;

  const hasInterstitialTitle = [socialTitle, getPageText(page, 'document:title')].some(
    title => title && isInterstitialTitle(title) && !isPageAboutTitle(page, url, title)
  );
  const hasMetadata = socialTitle !== null || page.jsonLdNodes.length > 0;
  return hasInterstitialTitle || (!hasMetadata && hasInterstitialStructure(page, url));
}
