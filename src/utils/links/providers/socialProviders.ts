import type { Provider } from './Provider';

export const SOCIAL_PROVIDERS: readonly Provider[] = [
  {
    name: 'Instagram',
    hosts: ['instagram.com', 'instagr.am'],
    sourceKind: 'instagram',
    appScheme: 'instagram',
    trackingParameters: ['hl'],
    routes: [
      { patterns: ['/share/reel/:id'], contentType: 'video' },
      {
        patterns: ['/share/p/:id', '/share/:id', '/stories/highlights/:id', '/stories/:handle/*'],
        contentType: 'post',
      },
      { patterns: ['/reels/audio/*', '/reel/audio/*', '/reels', '/explore/*'], contentType: 'web' },
      {
        patterns: ['/reel/:id/*', '/reels/:id', '/tv/:id', '/:handle/reel/:id'],
        contentType: 'video',
        canonicalUrl: 'https://www.instagram.com/p/:id',
      },
      {
        patterns: ['/p/:id/*', '/:handle/p/:id'],
        contentType: 'post',
        canonicalUrl: 'https://www.instagram.com/p/:id',
      },
      { patterns: ['/:handle'], contentType: 'web' },
    ],
  },
  {
    name: 'X',
    hosts: ['x.com', 'twitter.com', 'fxtwitter.com', 'vxtwitter.com', 'fixupx.com'],
    appScheme: 'twitter',
    trackingParameters: ['s', 't', 'lang'],
    routes: [
      {
        patterns: ['/i/status/:id', '/i/web/status/:id', '/:handle/status/:id/*'],
        contentType: 'post',
        canonicalUrl: 'https://x.com/i/status/:id',
      },
      { patterns: ['/search', '/home', '/explore', '/:handle'], contentType: 'web' },
    ],
  },
  {
    name: 'Threads',
    hosts: ['threads.com', 'threads.net'],
    trackingParameters: ['xmt', 'slof', 'hl'],
    routes: [
      {
        patterns: ['/@:handle/post/:id/*', '/t/:id'],
        contentType: 'post',
        canonicalUrl: 'https://www.threads.com/t/:id',
      },
      { patterns: ['/@:handle/*'], contentType: 'web' },
    ],
  },
  {
    name: 'Bluesky',
    hosts: ['bsky.app'],
    routes: [
      { patterns: ['/profile/:handle/post/:id'], contentType: 'post' },
      { patterns: ['/profile/:handle/*'], contentType: 'web' },
    ],
  },
  {
    name: 'Facebook',
    hosts: ['facebook.com', 'web.facebook.com', 'mbasic.facebook.com', 'fb.com'],
    appScheme: 'fb',
    timeParameters: ['t'],
    trackingParameters: ['ref', 'rdid', 'share_url', 'sfnsn', '_rdr', '__tn__'],
    routes: [
      {
        patterns: ['/watch', '/reel/:v'],
        contentType: 'video',
        canonicalUrl: 'https://www.facebook.com/watch?v=:v',
      },
      {
        patterns: ['/:handle/videos/:number', '/:handle/videos/:slug/:number'],
        contentType: 'video',
        canonicalUrl: 'https://www.facebook.com/watch?v=:number',
      },
      {
        patterns: ['/groups/:group/posts/:id', '/groups/:group/permalink/:id'],
        contentType: 'post',
        canonicalUrl: 'https://www.facebook.com/groups/:group/posts/:id',
      },
      {
        patterns: ['/share/v/:id', '/share/r/:id', '/:handle/videos/*', 'fb.watch/:id'],
        contentType: 'video',
      },
      {
        patterns: [
          '/share/*',
          '/:handle/posts/*',
          '/permalink.php',
          '/story.php',
          '/photo.php',
          '/photo',
        ],
        contentType: 'post',
      },
    ],
  },
  {
    name: 'Pinterest',
    hosts: [
      'pinterest.com',
      '*.pinterest.com',
      'pinterest.co.uk',
      'pinterest.com.au',
      'pinterest.com.mx',
      'pinterest.ca',
      'pinterest.de',
      'pinterest.es',
      'pinterest.fr',
    ],
    appScheme: 'pinterest',
    routes: [
      {
        patterns: ['/pin/:number', '/pin/:number/sent'],
        contentType: 'post',
        canonicalUrl: 'https://www.pinterest.com/pin/:number',
      },
      { patterns: ['/pin/:id/*', 'pin.it/:id'], contentType: 'post' },
    ],
  },
  {
    name: 'LinkedIn',
    hosts: ['linkedin.com', '*.linkedin.com'],
    trackingParameters: ['trk', 'trackingId', 'rcm', 'lipi'],
    routes: [
      { patterns: ['/posts/:id', '/feed/update/:id'], contentType: 'post' },
      { patterns: ['/pulse/:slug'], contentType: 'article' },
      { patterns: ['/learning/:slug/*'], contentType: 'video' },
    ],
  },
];
