import type { ProviderMatch } from '@/utils/links/providers/matchProvider';

import type { ProviderFields } from './ProviderRule';
import { getPageText } from '../page/getPageText';
import type { PageData } from '../page/PageData';

/** Matches `Mia on X: "Rye" / X` and `Mia sur Instagram : « Rye »`; captures name and caption. */
const QUOTED_POST_PATTERN =
  /^(.+?) \S{1,3} (?:Instagram|X|Twitter|Threads) ?: ["“„«] ?(.+?) ?["”“»]?(?: \/ (?:X|Twitter))?$/;

/** Matches `Mia Bakes (@mia) • Instagram reel` and `Mia Bakes auf Instagram`; captures the name. */
const ACCOUNT_PATTERN = /^(.+?) (?:\(@[\w.@-]+\)|\S{1,3} (?:Instagram|X|Twitter|Threads|TikTok)$)/;

/** Matches the subreddit in `r/Breadit - First loaf`, `r/Breadit on Reddit: …` and `… : r/Breadit`. */
const SUBREDDIT_AFFIX_PATTERN =
  /^(?:r\/\w+ -|(?:r\/\w+|From the \w+ community) \S+ Reddit ?:) | : r\/\w+$/;

/** Matches `“Rye”`, and captures the quoted text. */
const CURLY_QUOTED_TEXT_PATTERN = /^“(.+)”$/;

/** Returns the account's display name from the first of `keys` whose value starts with one. */
export function findAccountName(page: PageData, keys: string[]): string | null {
  return (
    keys.map(key => ACCOUNT_PATTERN.exec(getPageText(page, key) ?? '')?.[1]).find(Boolean) ?? null
  );
}

/** For providers that quote the caption in the title. */
export function readQuotedPost(page: PageData): ProviderFields {
  const [, name, caption] =
    QUOTED_POST_PATTERN.exec(getPageText(page, 'og:title', 'document:title') ?? '') ?? [];
  return {
    title: caption,
    creator: name ?? findAccountName(page, ['og:title', 'twitter:title', 'document:title']),
  };
}

/** For providers that can instead give the account as the title and the text as the description. */
export function readMicroblogPost(page: PageData, { route }: ProviderMatch): ProviderFields {
  const { title, creator } = readQuotedPost(page);
  if (title || !creator || route?.contentType !== 'post') return { title, creator };

  return {
    title: getPageText(page, 'og:description')?.replace(CURLY_QUOTED_TEXT_PATTERN, '$1'),
    creator,
  };
}

export function readRedditPost(page: PageData, { route, captures }: ProviderMatch): ProviderFields {
  const subreddit = captures.subreddit && `r/${captures.subreddit}`;
  // A listing also has post elements, but none of them is the saved item.
  if (route?.contentType !== 'post') return { creator: subreddit };

  const affixedTitle = [getPageText(page, 'og:title'), getPageText(page, 'document:title')].find(
    title => title && SUBREDDIT_AFFIX_PATTERN.test(title)
  );
  const isImagePost = page.values.get('shreddit-post:post-type') === 'image';
  return {
    title:
      getPageText(page, 'shreddit-post:post-title') ??
      affixedTitle?.replace(SUBREDDIT_AFFIX_PATTERN, ''),
    creator: getPageText(page, 'shreddit-post:subreddit-prefixed-name') ?? subreddit,
    imageUrl: isImagePost ? page.values.get('shreddit-post:content-href') : null,
  };
}
