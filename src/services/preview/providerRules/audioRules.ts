import type { ProviderMatch } from '@/utils/links/providers/matchProvider';

import type { ProviderFields } from './ProviderRule';
import { getPageText } from '../page/getPageText';
import { listItemValues } from '../page/jsonLd';
import type { PageData } from '../page/PageData';

/** Matches ` - Bread Talk | Podcast on Spotify` after the item's title; captures the credit. */
const SPOTIFY_CREDIT_PATTERN = /^ [-–‑•] (.+) \| [^|]*Spotify[^|]*$/;

/** Matches `song and lyrics by Jam Room` and `Album von Jam Room`; captures the artist. */
const SPOTIFY_ARTIST_PATTERN = /^.+? (?:by|von|de|par|di|van|від) (.+)$/;

/** Matches `Bread Talk · Episode` and `Podcast · Mia Bakes · …`; captures the show or publisher. */
const SPOTIFY_PODCAST_PATTERN = /^(?:Podcast · )?([^·]{1,100}) · /;

/** Matches ` by Jam Room | Listen online` after the item's title; captures the artist. */
const SOUNDCLOUD_CREDIT_PATTERN = / by (.+?)(?: \| |$)/;

/** Returns the document title without the item's own title. */
function getTitleRemainder(page: PageData): string {
  return (
    getPageText(page, 'document:title')?.replace(getPageText(page, 'og:title') ?? '', '') ?? ''
  );
}

export function readSoundCloudTrack(page: PageData): ProviderFields {
  return { creator: SOUNDCLOUD_CREDIT_PATTERN.exec(getTitleRemainder(page))?.[1] };
}

export function readSpotifyItem(page: PageData, { route }: ProviderMatch): ProviderFields {
  const credit = SPOTIFY_CREDIT_PATTERN.exec(getTitleRemainder(page))?.[1];

  if (route?.contentType === 'podcast') {
    const description = getPageText(page, 'og:description') ?? '';
    const [publisher] = listItemValues(page.jsonLdNodes, ['publisher']);
    return { creator: credit ?? SPOTIFY_PODCAST_PATTERN.exec(description)?.[1] ?? publisher };
  }
  return {
    creator:
      getPageText(page, 'music:musician_description') ??
      SPOTIFY_ARTIST_PATTERN.exec(credit ?? '')?.[1],
  };
}

/** The JSON-LD name is free of the show and the localised "on Apple Podcasts" in `og:title`. */
export function readApplePodcast({ jsonLdNodes }: PageData): ProviderFields {
  return {
    title: listItemValues(jsonLdNodes, ['name'])[0],
    creator: listItemValues(jsonLdNodes, ['partOfSeries', 'isPartOf'])[0],
  };
}
