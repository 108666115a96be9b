import type { Provider } from './Provider';

export const AUDIO_PROVIDERS: readonly Provider[] = [
  {
    name: 'Spotify',
    hosts: ['open.spotify.com', 'play.spotify.com'],
    sourceKind: 'spotify',
    appScheme: 'spotify',
    timeParameters: ['t'],
    trackingParameters: [
      'context',
      'nd',
      'dlsi',
      'pi',
      'go',
      'sp_cid',
      '_branch_match_id',
      '_branch_referrer',
    ],
    routes: [
      {
        patterns: ['/episode/:id', '/intl-:locale/episode/:id'],
        contentType: 'podcast',
        canonicalUrl: 'https://open.spotify.com/episode/:id',
        buildTimeQuery: seconds => `t=${seconds}`,
      },
      {
        patterns: ['/embed/episode/:id/*', '/embed-podcast/episode/:id'],
        contentType: 'podcast',
        canonicalUrl: 'https://open.spotify.com/episode/:id',
      },
      {
        patterns: ['/show/:id', '/intl-:locale/show/:id', '/embed/show/:id'],
        contentType: 'podcast',
        canonicalUrl: 'https://open.spotify.com/show/:id',
      },
      {
        patterns: ['/:type/:id', '/intl-:locale/:type/:id', '/embed/:type/:id'],
        contentType: 'web',
        canonicalUrl: 'https://open.spotify.com/:type/:id',
      },
      {
        patterns: ['spotify.link/:id', 'spotify.app.link/:id', 'spoti.fi/:id'],
        contentType: 'web',
      },
      {
        patterns: ['podcasters.spotify.com/pod/*', 'creators.spotify.com/pod/*'],
        contentType: 'podcast',
      },
    ],
  },
  {
    name: 'Apple Podcasts',
    hosts: ['podcasts.apple.com', 'embed.podcasts.apple.com'],
    appScheme: 'podcasts',
    timeParameters: ['r', 't'],
    routes: [
      {
        patterns: ['/:country/podcast/*', '/podcast/*'],
        contentType: 'podcast',
        canonicalUrl: 'https://podcasts.apple.com/podcast?i=:i',
      },
      {
        patterns: [
          '/:country/podcast/:slug/id:id',
          '/:country/podcast/id:id',
          '/podcast/:slug/id:id',
          '/podcast/id:id',
        ],
        contentType: 'podcast',
        canonicalUrl: 'https://podcasts.apple.com/podcast/id:id',
      },
    ],
  },
  {
    name: 'SoundCloud',
    hosts: ['soundcloud.com'],
    appScheme: 'soundcloud',
    timeParameters: ['t'],
    trackingParameters: ['in', 'ref', 'p', 'c'],
    routes: [
      { patterns: ['/search/*', '/discover/*', '/you/*', '/tags/*'], contentType: 'web' },
      { patterns: ['/:handle/:slug/*', 'on.soundcloud.com/:id'], contentType: 'podcast' },
    ],
  },
  {
    name: 'Pocket Casts',
    hosts: ['pocketcasts.com', 'play.pocketcasts.com'],
    timeParameters: ['t'],
    routes: [{ patterns: ['/podcast/*', '/podcasts/*', 'pca.st/:id/*'], contentType: 'podcast' }],
  },
  {
    name: 'Overcast',
    hosts: ['overcast.fm'],
    timeParameters: ['t'],
    routes: [
      {
        patterns: ['/+:id', '/+:id/:t'],
        contentType: 'podcast',
        canonicalUrl: 'https://overcast.fm/+:id',
      },
      { patterns: ['/itunes:id/*'], contentType: 'podcast' },
    ],
  },
  {
    name: 'Castbox',
    hosts: ['castbox.fm'],
    routes: [{ patterns: ['/episode/*', '/channel/*', '/vb/:id'], contentType: 'podcast' }],
  },
];
