import type { Provider, Route } from './Provider';

const STACK_EXCHANGE_ROUTES: readonly Route[] = [
  {
    patterns: ['/a/:number/*', '/questions/:question/:slug/:number'],
    contentType: 'post',
    canonicalUrl: 'https://:host/a/:number',
  },
  {
    patterns: ['/q/:number/*', '/questions/:number/*'],
    contentType: 'post',
    canonicalUrl: 'https://:host/q/:number',
  },
];

export const TEXT_PROVIDERS: readonly Provider[] = [
  {
    name: 'Reddit',
    hosts: [
      'reddit.com',
      'old.reddit.com',
      'new.reddit.com',
      'np.reddit.com',
      'sh.reddit.com',
      '*.reddit.com',
    ],
    sourceKind: 'reddit',
    appScheme: 'reddit',
    trackingParameters: ['share_id', 'rdt', 'ref', 'ref_source'],
    routes: [
      {
        patterns: [
          '/r/:subreddit/comments/:id/comment/:comment',
          '/r/:subreddit/comments/:id/:slug/:comment',
          '/user/:user/comments/:id/:slug/:comment',
          '/u/:user/comments/:id/:slug/:comment',
          '/comments/:id/:slug/:comment',
        ],
        contentType: 'post',
        canonicalUrl: 'https://www.reddit.com/comments/:id/comment/:comment',
      },
      {
        patterns: [
          '/r/:subreddit/comments/:id/*',
          '/user/:user/comments/:id/*',
          '/u/:user/comments/:id/*',
          '/comments/:id/*',
          '/gallery/:id',
          'redd.it/:id',
        ],
        contentType: 'post',
        canonicalUrl: 'https://www.reddit.com/comments/:id',
      },
      {
        patterns: ['/r/:subreddit/s/:id', '/u/:user/s/:id', '/user/:user/s/:id'],
        contentType: 'post',
      },
      { patterns: ['v.redd.it/:id'], contentType: 'video' },
      { patterns: ['/r/:subreddit/*', 'i.redd.it/*'], contentType: 'web' },
    ],
  },
  {
    name: 'Hacker News',
    hosts: ['news.ycombinator.com'],
    routes: [{ patterns: ['/item'], contentType: 'post' }],
  },
  {
    name: 'Stack Overflow',
    hosts: ['stackoverflow.com', '*.stackoverflow.com'],
    routes: STACK_EXCHANGE_ROUTES,
  },
  { name: 'Stack Exchange', hosts: ['*.stackexchange.com'], routes: STACK_EXCHANGE_ROUTES },
  { name: 'Super User', hosts: ['superuser.com'], routes: STACK_EXCHANGE_ROUTES },
  { name: 'Server Fault', hosts: ['serverfault.com'], routes: STACK_EXCHANGE_ROUTES },
  { name: 'Ask Ubuntu', hosts: ['askubuntu.com'], routes: STACK_EXCHANGE_ROUTES },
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
    trackingParameters: [
      'r',
      's',
      'triedRedirect',
      'showWelcomeOnShare',
      'isFreemail',
      'publication_id',
      'post_id',
    ],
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
