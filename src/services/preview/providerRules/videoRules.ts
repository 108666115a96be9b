import type { ProviderMatch } from '@/utils/links/providers/matchProvider';

import type { ProviderFields } from './ProviderRule';
import { findAccountName } from './socialRules';
import { findScriptValue } from '../page/findScriptValue';
import { getPageText } from '../page/getPageText';
import type { PageData } from '../page/PageData';

const YOUTUBE_VIDEO_MARKER = '"videoDetails":{"videoId"';
const TIKTOK_ITEM_MARKER = '"itemStruct":{"';
const TIKTOK_ITEM_LIST_MARKER = '"ItemModule":{"';
const TIKTOK_USER_MARKER = '"userInfo":{"';

/** Matches the ` - Vidéo Dailymotion` after a title. */
const DAILYMOTION_SUFFIX_PATTERN = / - (?:\S+ Dailymotion|Dailymotion \S+)$/;

export function readYouTubeVideo(page: PageData): ProviderFields {
  return {
    title: findScriptValue(page, YOUTUBE_VIDEO_MARKER, 'title'),
    creator: findScriptValue(page, YOUTUBE_VIDEO_MARKER, 'author'),
    // The first URL of the player state is its smallest thumbnail.
    imageUrl: page.values.get('og:image') ?? findScriptValue(page, YOUTUBE_VIDEO_MARKER, 'url'),
  };
}

export function readTikTokPage(page: PageData, { route }: ProviderMatch): ProviderFields {
  // A feed or search page also embeds videos, but none of them is the saved item.
  if (!route) return {};

  if (route.contentType === 'web') {
    const name =
      findScriptValue(page, TIKTOK_USER_MARKER, 'nickname') ?? findAccountName(page, ['og:title']);
    return {
      title: name,
      creator: name,
      imageUrl:
        page.values.get('og:image') ?? findScriptValue(page, TIKTOK_USER_MARKER, 'avatarLarger'),
    };
  }

  const findItemValue = (fieldName: string): string | null =>
    findScriptValue(page, TIKTOK_ITEM_MARKER, fieldName) ??
    findScriptValue(page, TIKTOK_ITEM_LIST_MARKER, fieldName);
  const nickname = findItemValue('nickname');
  return {
    title: findItemValue('desc') ?? nickname,
    creator: nickname ?? findAccountName(page, ['og:title']),
    imageUrl: findItemValue('cover'),
  };
}

export function readDailymotionVideo(page: PageData): ProviderFields {
  const channelUrl = getPageText(page, 'video:director');
  if (!channelUrl) return {};

  return {
    title: getPageText(page, 'og:title')?.replace(DAILYMOTION_SUFFIX_PATTERN, ''),
    creator: channelUrl.split('/').at(-1),
  };
}
