import type { Provider } from './Provider';

export const VIDEO_PROVIDERS: readonly Provider[] = [
  {
    name: 'YouTube',
    hosts: ['youtube.com', 'youtube-nocookie.com'],
    sourceKind: 'youtube',
    appScheme: 'vnd.youtube',
    timeParameters: ['t', 'start', 'time_continue'],
    trackingParameters: ['feature', 'pp', 'app', 'ab_channel', 'sub_confirmation'],
    routes: [
      {
        patterns: ['/playlist', '/embed/videoseries', 'music.youtube.com/playlist'],
        contentType: 'video',
        canonicalUrl: 'https://www.youtube.com/playlist?list=:list',
      },
      { patterns: ['/embed/videoseries', '/embed/live_stream', '/clip/:id'], contentType: 'video' },
      {
        patterns: ['/watch', '/live/:v', 'youtu.be/:v', 'music.youtube.com/watch'],
        contentType: 'video',
        canonicalUrl: 'https://www.youtube.com/watch?v=:v',
        buildTimeQuery: seconds => `t=${seconds}s`,
      },
      {
        patterns: ['/shorts/:v', '/embed/:v', '/v/:v', '/watch/:v'],
        contentType: 'video',
        canonicalUrl: 'https://www.youtube.com/watch?v=:v',
      },
      { patterns: ['/post/:id'], contentType: 'post' },
      { patterns: ['/@:handle/*', 'music.youtube.com/*'], contentType: 'web' },
    ],
  },
  {
    name: 'TikTok',
    hosts: ['tiktok.com'],
    sourceKind: 'tiktok',
    appScheme: 'snssdk1233',
    trackingParameters: ['_t', '_r', 'is_from_webapp', 'sender_device', 'lang'],
    routes: [
      {
        patterns: ['/@:handle/video/:id', '/@/video/:id', '/embed/v2/:id', '/embed/:id'],
        contentType: 'video',
        canonicalUrl: 'https://www.tiktok.com/@/video/:id',
      },
      {
        patterns: ['/@:handle/photo/:id', '/@/photo/:id'],
        contentType: 'post',
        canonicalUrl: 'https://www.tiktok.com/@/photo/:id',
      },
      {
        patterns: ['/t/:id', '/v/:id', 'vm.tiktok.com/:id', 'vt.tiktok.com/:id'],
        contentType: 'video',
      },
      { patterns: ['/@:handle/*'], contentType: 'web' },
    ],
  },
  {
    name: 'Vimeo',
    hosts: ['vimeo.com'],
    appScheme: 'vimeo',
    timeParameters: ['t'],
    trackingParameters: ['share', 'fl', 'fe'],
    routes: [
      {
        patterns: [
          '/:number/*',
          '/channels/:channel/:number',
          '/groups/:group/videos/:number',
          '/showcase/:showcase/video/:number',
          'player.vimeo.com/video/:number',
        ],
        contentType: 'video',
        canonicalUrl: 'https://vimeo.com/:number',
      },
      { patterns: ['/search/*', '/blog/*', '/categories/*', '/:handle'], contentType: 'web' },
      { patterns: ['/:id/*'], contentType: 'video' },
    ],
  },
  {
    name: 'Twitch',
    hosts: ['twitch.tv'],
    appScheme: 'twitch',
    timeParameters: ['t'],
    routes: [
      {
        patterns: ['/videos/:id', '/:handle/v/:id', '/:handle/video/:id'],
        contentType: 'video',
        canonicalUrl: 'https://www.twitch.tv/videos/:id',
      },
      { patterns: ['clips.twitch.tv/embed'], contentType: 'video' },
      {
        patterns: ['/:handle/clip/:id', 'clips.twitch.tv/:id'],
        contentType: 'video',
        canonicalUrl: 'https://clips.twitch.tv/:id',
      },
    ],
  },
  {
    name: 'Dailymotion',
    hosts: ['dailymotion.com'],
    timeParameters: ['start'],
    routes: [
      {
        patterns: ['/video/:id', '/embed/video/:id', 'dai.ly/:id'],
        contentType: 'video',
        canonicalUrl: 'https://www.dailymotion.com/video/:id',
      },
    ],
  },
  {
    name: 'TED',
    hosts: ['ted.com', 'embed.ted.com'],
    trackingParameters: ['language', 'subtitle'],
    routes: [{ patterns: ['/talks/:slug/*'], contentType: 'video' }],
  },
  {
    name: 'Loom',
    hosts: ['loom.com'],
    timeParameters: ['t'],
    routes: [
      {
        patterns: ['/share/:id', '/embed/:id'],
        contentType: 'video',
        canonicalUrl: 'https://www.loom.com/share/:id',
      },
    ],
  },
  {
    name: 'Bilibili',
    hosts: ['bilibili.com'],
    timeParameters: ['t'],
    trackingParameters: ['spm_id_from', 'vd_source', 'share_source'],
    routes: [{ patterns: ['/video/:id', 'b23.tv/:id'], contentType: 'video' }],
  },
  {
    name: 'Nebula',
    hosts: ['nebula.tv'],
    timeParameters: ['t'],
    routes: [{ patterns: ['/videos/:slug'], contentType: 'video' }],
  },
];
