import type { Provider } from './Provider';

export const TEXT_PROVIDERS: readonly Provider[] = [
  {
    name: 'Reddit',
    hosts: ['reddit.com', 'old.reddit.com', 'new.reddit.com', 'np.reddit.com', '*.reddit.com'],
    sourceKind: 'reddit',
    appScheme: 'reddit',
    trackingParameters: ['share_id', 'rdt', 'ref', 'ref_source'],
    routes: [
      {
        patterns: [
          '/r/:subreddit/comments/:id/comment/:comment',
          '/r/:subreddit/comments/:id/:slug/:comment',
          '/user/:user/comments/:id/:slug/:comment',
          '/comments/:id/:slug/:comment',
        ],
        contentType: 'post',
        canonicalUrl: 'https://www.reddit.com/comments/:id/comment/:comment',
      },
      {
        patterns: [
          '/r/:subreddit/comments/:id/*',
          '/user/:user/comments/:id/*',
          '/comments/:id/*',
          '/gallery/:id',
          'redd.it/:id',
        ],
        contentType: 'post',
        canonicalUrl: 'https://www.reddit.com/comments/:id',
      },
      { patterns: ['/r/:subreddit/s/:id', '/u/:user/s/:id'], contentType: 'post' },
      { patterns: ['v.redd.it/:id'], contentType: 'video' },
      { patterns: ['/r/:subreddit/*'], contentType: 'web' },
    ],
  },
  {
    name: 'Hacker News',
    hosts: ['news.ycombinator.com'],
    routes: [{ patterns: ['/item'], contentType: 'post' }],
  },
  {
    name: 'Stack Overflow',
    hosts: ['stackoverflow.com'],
    routes: [
      { patterns: ['/questions/tagged/*', '/questions/ask/*'], contentType: 'web' },
      {
        patterns: ['/a/:id/*', '/questions/:question/:slug/:id'],
        contentType: 'post',
        canonicalUrl: 'https://stackoverflow.com/a/:id',
      },
      {
        patterns: ['/q/:id/*', '/questions/:id/*'],
        contentType: 'post',
        canonicalUrl: 'https://stackoverflow.com/q/:id',
      },
    ],
  },
  {
    name: 'Stack Exchange',
    hosts: ['*.stackexchange.com', '*.stackoverflow.com'],
    routes: [
      { patterns: ['/questions/tagged/*'], contentType: 'web' },
      { patterns: ['/questions/:id/*', '/q/:id/*', '/a/:id/*'], contentType: 'post' },
    ],
  },
  {
    name: 'Medium',
    hosts: ['medium.com', '*.medium.com'],
    trackingParameters: ['source', 'sk', 'gi'],
    routes: [
      { patterns: ['/@:handle', '/tag/*', '/search'], contentType: 'web' },
      { patterns: ['/@:handle/:slug', '/:slug/*'], contentType: 'article' },
    ],
  },
  {
    name: 'Substack',
    hosts: ['substack.com', '*.substack.com'],
    trackingParameters: ['r', 's', 'triedRedirect', 'showWelcomeOnShare', 'isFreemail'],
    routes: [
      {
        patterns: ['/pub/:handle/p/:slug'],
        contentType: 'article',
        canonicalUrl: 'https://:handle.substack.com/p/:slug',
      },
      { patterns: ['/p/:slug/*', '/home/post/:id'], contentType: 'article' },
      { patterns: ['/@:handle/note/:id'], contentType: 'post' },
    ],
  },
  {
    name: 'DEV Community',
    hosts: ['dev.to'],
    routes: [
      { patterns: ['/t/*'], contentType: 'web' },
      { patterns: ['/:handle/:slug'], contentType: 'article' },
    ],
  },
  {
    name: 'Wikipedia',
    hosts: ['*.wikipedia.org'],
    trackingParameters: ['wprov'],
    routes: [{ patterns: ['/wiki/:slug/*'], contentType: 'article' }],
  },
  {
    name: 'GitHub',
    hosts: ['github.com'],
    routes: [
      {
        patterns: ['/:handle/:repository/issues/:id', '/:handle/:repository/discussions/:id'],
        contentType: 'post',
      },
    ],
  },
];
