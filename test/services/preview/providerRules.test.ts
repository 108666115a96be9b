import { parsePreview } from '@/services/preview/parsePreview';
import { buildJsonLd, buildMetaTags } from '@test/support/buildHtml';

const buildState = (state: unknown) => `<script>window.state = ${JSON.stringify(state)}</script>`;
const buildTitles = (documentTitle: string) =>
  `<title>${documentTitle}</title>${buildMetaTags({ 'og:title': 'Rye' })}`;

test.each([
  [
    'https://youtu.be/a',
    buildState([
      { videoDetails: { overlay: { title: '2' } } },
      { videoDetails: { videoId: 'a', title: 'Rye', author: 'Mia' } },
    ]),
  ],
  [
    'https://tiktok.com/@mia/video/1',
    buildState({ itemStruct: { desc: 'Rye', author: { nickname: 'Mia' } } }),
  ],
  ['https://instagram.com/p/en', buildMetaTags({ 'og:title': 'Mia on Instagram: "Rye"' })],
  ['https://instagram.com/p/de', buildMetaTags({ 'og:title': 'Mia auf Instagram: „Rye“' })],
  ['https://instagram.com/p/fr', buildMetaTags({ 'og:title': 'Mia sur Instagram\u00a0: « Rye »' })],
  ['https://instagram.com/p/uk', buildMetaTags({ 'og:title': 'Mia в Instagram: "Rye"' })],
  ['https://x.com/mia/status/1', '<title>Mia on X: "Rye" / X</title>'],
  [
    'https://x.com/mia/status/2',
    buildMetaTags({ 'og:title': 'Mia (@mia) on X', 'og:description': 'Rye' }),
  ],
  [
    'https://bsky.app/profile/mia.example/post/1',
    buildMetaTags({ 'og:title': 'Mia (@mia.example)', 'og:description': 'Rye' }),
  ],
  ['https://open.spotify.com/episode/a', buildTitles('Rye - Mia | Podcast on Spotify')],
  ['https://open.spotify.com/album/a', buildTitles('Rye – Album von Mia | Spotify')],
  ['https://soundcloud.com/mia/rye', buildTitles('Stream Rye by Mia | Listen online')],
  [
    'https://podcasts.apple.com/podcast/id1?i=2',
    buildJsonLd({ '@type': 'PodcastEpisode', name: 'Rye', partOfSeries: { name: 'Mia' } }),
  ],
  [
    'https://dailymotion.com/video/a',
    buildMetaTags({
      'og:title': 'Rye - Vidéo Dailymotion',
      'video:director': 'https://dailymotion.com/Mia',
    }),
  ],
])('separates the title from the creator on %s', (url, html) => {
  expect(parsePreview(html, url)).toMatchObject({ title: 'Rye', creator: 'Mia' });
});

test.each([
  '<title>Reddit - Dive in</title><shreddit-post post-title="Rye"></shreddit-post>',
  '<title>Rye : r/Breadit</title>',
  buildMetaTags({ 'og:title': 'From the Breadit community on Reddit: Rye' }),
])('reads a Reddit post from %s', html => {
  expect(parsePreview(html, 'https://reddit.com/r/Breadit/comments/a/rye/')).toMatchObject({
    title: 'Rye',
    creator: 'r/Breadit',
  });
});

test('does not name a subreddit after its first post', () => {
  const html = '<title>Bread baking</title><shreddit-post post-title="Rye"></shreddit-post>';

  expect(parsePreview(html, 'https://reddit.com/r/Breadit/')?.title).toBe('Bread baking');
});

test('reads the cover of a TikTok video from escaped JSON', () => {
  const html = String.raw`<script>{"itemStruct":{"desc":"Rye","cover":"https:\u002F\u002Fexample.com\u002Fa.jpg"}}</script>`;

  expect(parsePreview(html, 'https://tiktok.com/@mia/video/1')?.imageUrl).toBe(
    'https://example.com/a.jpg'
  );
});

test('removes the localised site name from a Wikipedia title', () => {
  expect(
    parsePreview('<title>Борщ — Вікіпедія</title>', 'https://uk.wikipedia.org/wiki/Борщ')
  ).toMatchObject({ title: 'Борщ', creator: 'Wikipedia' });
});
