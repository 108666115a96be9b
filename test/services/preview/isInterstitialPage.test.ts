import { parsePreview } from '@/services/preview/parsePreview';
import { buildMetaTags } from '@test/support/buildHtml';

const PAGE_URL = 'https://example.com/guides/dovetails';

test.each([
  'Just a moment...',
  'Un instant…',
  'Blocked',
  'Attention Required! | Cloudflare',
  '403 Forbidden',
  'Login • Photos',
  'Joinery – Anmelden',
  'Before you continue to YouTube',
  'Сторінку не знайдено',
])('gives no preview for the title "%s"', title => {
  const html = `<title>${title}</title>${buildMetaTags({ 'og:image': '/logo.png' })}`;

  expect(parsePreview(html, PAGE_URL)).toBeNull();
});

test.each([
  ['a consent form', '<form action="https://consent.example.com/save">OK</form>'],
  ['a password field', 'Hasło <input type="password">'],
  ['a challenge script', 'Czekaj <script>window._cf_chl_opt = {}</script>'],
  ['challenge wording', 'Confirm that you are not a robot.'],
  ['a meta refresh', '<meta http-equiv="refresh" content="0; url=/next">'],
  ['nothing but a script', '<script src="/check.js"></script>'],
])('gives no preview for an unknown title with %s', (_signal, body) => {
  expect(parsePreview(`<title>Chwileczkę</title><body>${body}`, PAGE_URL)).toBeNull();
});

test.each([
  [' - YouTube', 'https://www.youtube.com/watch?v=a'],
  ['Instagram', 'https://www.instagram.com/reel/a/'],
  ['TikTok - Make Your Day', 'https://www.tiktok.com/@cook/video/123'],
  ['Spotify – Web Player', 'https://open.spotify.com/episode/a'],
])('gives no preview for the generic title "%s"', (title, url) => {
  expect(
    parsePreview(buildMetaTags({ 'og:title': title, 'og:image': '/logo.png' }), url)
  ).toBeNull();
});

test.each(['Just a moment of calm', 'Blocked drains', 'How to build a login form'])(
  'keeps the title "%s"',
  title => {
    expect(parsePreview(`<title>${title}</title>`, PAGE_URL)?.title).toBe(title);
  }
);

test('keeps a song that has the title of a challenge page', () => {
  const html = buildMetaTags({ 'og:title': 'Just a Moment', 'og:type': 'music.song' });

  expect(parsePreview(html, PAGE_URL)?.title).toBe('Just a Moment');
});

test('keeps a reference page about an error', () => {
  const html = `<title>404 Not Found</title><p>${'This status code. '.repeat(100)}</p>`;

  expect(parsePreview(html, 'https://example.com/http/status/404')?.title).toBe('404 Not Found');
});
