import type { ProviderMatch } from '@/utils/links/providers/matchProvider';

import type { ProviderFields } from './ProviderRule';
import { findAccountName } from './socialRules';
import { findScriptValue } from '../page/findScriptValue';
import { getPageText } from '../page/getPageText';
import type { PageData } from '../page/PageData';

/** Matches the ` - Vidéo Dailymotion` after a title. */
const DAILYMOTION_SUFFIX_PATTERN = / - (?:\S+ Dailymotion|Dailymotion \S+)$/;

export function readYouTubeVideo(page: PageData): ProviderFields {
  return {
    title: findScriptValue(page, 'videoDetails', 'title'),
    creator: findScriptValue(page, 'videoDetails', 'author'),
    // The first URL of the player state is its smallest thumbnail.
    imageUrl: page.values.get('og:image') ?? findScriptValue(page, 'videoDetails', 'url'),
  };
}

export function readTikTokPage(page: PageData, { route }: ProviderMatch): ProviderFields {
  if (route?.contentType === 'web') {
    const name =
      findScriptValue(page, 'userInfo', 'nickname') ?? findAccountName(page, ['og:title']);
    return {
      title: name,
      creator: name,
      imageUrl: page.values.get('og:image') ?? findScriptValue(page, 'userInfo', 'avatarLarger'),
    };
  }

  const findItemValue = (fieldName: string): string | null =>
    findScriptValue(page, 'itemStruct', fieldName) ??
    findScriptValue(page, 'ItemModule', fieldName);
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
