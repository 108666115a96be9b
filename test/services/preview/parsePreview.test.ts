import fc from 'fast-check';

import { MAX_TITLE_LENGTH } from '@/constants/limits';
import { parsePreview } from '@/services/preview/parsePreview';
import { httpUrlSchema } from '@/types/primitives';
import { buildJsonLd, buildMetaTags } from '@test/support/buildHtml';

const parsePage = (html: string) => parsePreview(html, 'https://example.com/recipes/dal');

test('reads the Open Graph tags and the author', () => {
  const html = buildMetaTags({
    'og:title': 'Dal',
    'og:image': 'https://example.com/dal.jpg',
    'og:type': 'video.other',
    author: 'Mia',
  });

  expect(parsePage(html)).toEqual({
    title: 'Dal',
    creator: 'Mia',
    imageUrl: 'https://example.com/dal.jpg',
    contentType: 'video',
  });
});

test.each([
  ['a Twitter tag', '<meta name="twitter:title" content="Dal &amp; rice">'],
  ['the title element', '<title>\n Dal &amp; rice\n</title>'],
  ['a doubly escaped tag', buildMetaTags({ 'og:title': 'Dal &amp;amp; rice' })],
  ['a title with a site suffix', '<title>Dal & rice | Example</title>'],
  [
    'a page whose og:title is the site name',
    `${buildMetaTags({ 'og:title': 'Eats', 'og:site_name': 'Eats' })}<title>Dal & rice</title>`,
  ],
  ['a page with an icon title', '<svg><title>Menu</title></svg><title>Dal & rice</title>'],
  [
    'a page with malformed JSON-LD',
    '<script type="application/ld+json">{</script><title>Dal & rice</title>',
  ],
  [
    'a tag after 750 KB of script',
    `<script>${'a<b;'.repeat(192_000)}</script>${buildMetaTags({ 'og:title': 'Dal & rice' })}`,
  ],
])('finds the title in %s', (_source, html) => {
  expect(parsePage(html)?.title).toBe('Dal & rice');
});

test('reads a JSON-LD graph in the body, following its references', () => {
  const graph = [
    { '@type': 'WebSite', name: 'Eats' },
    { '@type': ['Recipe'], name: 'Dal', author: [{ '@id': '#mia' }], image: { '@id': '#photo' } },
    { '@type': 'Person', '@id': '#mia', name: 'Mia' },
    { '@type': 'ImageObject', '@id': '#photo', url: '/dal.jpg' },
  ];

  expect(parsePage(`<body>${buildJsonLd({ '@graph': graph })}`)).toMatchObject({
    title: 'Dal',
    creator: 'Mia',
    imageUrl: 'https://example.com/dal.jpg',
  });
});

test.each([
  ['a byline prefix', buildMetaTags({ author: 'By Mia' }), 'Mia'],
  ['a microdata name', '<p itemprop="author">Chef <b itemprop="name">Mia</b>, Leeds</p>', 'Mia'],
  ['microdata text', '<a itemprop="author">Mia</a>', 'Mia'],
  ['a profile URL', buildMetaTags({ 'article:author': 'https://example.com/mia' }), 'Eats'],
  ['a microdata comment', '<div itemprop="comment"><a itemprop="author">Tom</a></div>', 'Eats'],
  ['a JSON-LD review', buildJsonLd({ '@type': 'Recipe', review: { author: 'Tom' } }), 'Eats'],
])('chooses the creator of a page with %s', (_source, body, expectedCreator) => {
  const head = buildMetaTags({ 'og:title': 'Dal', 'og:image': '/a.jpg', 'og:site_name': 'Eats' });

  expect(parsePage(`${head}<body>${body}`)?.creator).toBe(expectedCreator);
});

test.each([
  ['dal.jpg', 'https://example.com/recipes/dal.jpg'],
  ['//cdn.example.com/a.jpg', 'https://cdn.example.com/a.jpg'],
  ['http://example.com/a.jpg', 'https://example.com/a.jpg'],
  ['/a.jpg?w=1&amp;h=2&region=eu', 'https://example.com/a.jpg?w=1&h=2&region=eu'],
  ['data:image/png;base64,AAAA', null],
  ['file:///photo.jpg', null],
  ['undefined', null],
])('resolves the image %s to %p', (image, expectedUrl) => {
  expect(parsePage(buildMetaTags({ 'og:title': 'Dal', 'og:image': image }))?.imageUrl).toBe(
    expectedUrl
  );
});

test('resolves an image against the base element', () => {
  const html = `<base href="/media/">${buildMetaTags({ 'og:image': 'a.jpg' })}`;

  expect(parsePage(html)?.imageUrl).toBe('https://example.com/media/a.jpg');
});

test('shortens a long title without splitting a character', () => {
  expect(parsePage(`<title>${'🍞'.repeat(900)}</title>`)?.title).toBe(
    `${'🍞'.repeat(MAX_TITLE_LENGTH / 2 - 1)}…`
  );
});

test.each(['<div>', '</b>', '<i itemprop="author">', '&amp;', buildJsonLd({ '@type': 'Article' })])(
  'finds the title after 300 KB of %s',
  unit => {
    const html = `<body>${unit.repeat(300_000 / unit.length)}${buildMetaTags({ 'og:title': 'Dal' })}`;

    expect(parsePage(html)?.title).toBe('Dal');
  }
);

test('any markup gives no preview or a storable one', () => {
  const keys = fc.constantFrom('og:title', 'og:image', 'og:type', 'og:description', 'author');
  const fragments = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom(
      '<body>',
      '<title>',
      '<script>',
      '</script>',
      '<svg>',
      '<!--',
      '<a itemprop="author">',
      '"itemStruct":{"desc":"\\'
    ),
    fc.dictionary(keys, fc.string()).map(buildMetaTags),
    fc
      .jsonValue()
      .map(value =>
        buildJsonLd([
          value,
          { '@type': 'Recipe', '@graph': value, name: value, author: value, image: value },
        ])
      )
  );
  const urls = fc.constantFrom(
    'https://example.com/a',
    'https://tiktok.com/@a/video/1',
    'https://x.com/a/status/1',
    'https://open.spotify.com/episode/a'
  );

  fc.assert(
    fc.property(fc.array(fragments), urls, (parts, url) => {
      const preview = parsePreview(parts.join(''), url);
      expect(preview?.title?.length ?? 0).toBeLessThanOrEqual(MAX_TITLE_LENGTH);
      expect(httpUrlSchema.nullish().safeParse(preview?.imageUrl).success).toBe(true);
    }),
    { seed: 1, numRuns: 500 }
  );
});
