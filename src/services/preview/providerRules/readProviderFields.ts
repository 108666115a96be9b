import type { ProviderMatch } from '@/utils/links/providers/matchProvider';

import { readApplePodcast, readSoundCloudTrack, readSpotifyItem } from './audioRules';
import type { ProviderFields, ProviderRule } from './ProviderRule';
import { readWikipediaArticle } from './readWikipediaArticle';
import { readMicroblogPost, readQuotedPost, readRedditPost } from './socialRules';
import { readDailymotionVideo, readTikTokPage, readYouTubeVideo } from './videoRules';
import type { PageData } from '../page/PageData';

const RULES_BY_PROVIDER_NAME: Partial<Record<string, ProviderRule>> = {
  'Apple Podcasts': readApplePodcast,
  Bluesky: readMicroblogPost,
  Dailymotion: readDailymotionVideo,
  Instagram: readQuotedPost,
  Reddit: readRedditPost,
  SoundCloud: readSoundCloudTrack,
  Spotify: readSpotifyItem,
  Threads: readMicroblogPost,
  TikTok: readTikTokPage,
  Wikipedia: readWikipediaArticle,
  X: readMicroblogPost,
  YouTube: readYouTubeVideo,
};

/** Returns the fields that a provider keeps outside the standard metadata of `page`. */
export function readProviderFields(page: PageData, match: ProviderMatch | null): ProviderFields {
  return (match && RULES_BY_PROVIDER_NAME[match.provider.name]?.(page, match)) ?? {};
}
