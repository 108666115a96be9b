import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type RequestListener,
  type Server,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { runInThisContext } from 'node:vm';

import { MAX_PREVIEW_BYTES } from '@/constants/limits';
import { createPreviewFetcher } from '@/services/preview/createPreviewFetcher';

// jest-expo replaces the sandbox's fetch with a mock; the outer context still has Node's.
const nodeFetch: typeof fetch = runInThisContext('fetch');

const HTML_HEADERS = { 'Content-Type': 'text/html' };
const EMPTY_RESPONSE = { preview: null, resolvedUrl: null };
const SHORT_TIMEOUT_MS = 50;
const fetcher = createPreviewFetcher(nodeFetch);

let server: Server;
let origin: string;

beforeEach(async () => {
  server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

const serve = (listener: RequestListener) => server.on('request', listener);

function serveRedirect(location: string, status = 200, html = '<title>Dal</title>') {
  serve((request, response) => {
    if (request.url === location) response.writeHead(status, HTML_HEADERS).end(html);
    else response.writeHead(302, { Location: location }).end();
  });
}

async function waitForDisconnect() {
  const [, response] = (await once(server, 'request')) as [IncomingMessage, ServerResponse];
  await once(response, 'close');
  return 'disconnected';
}

test('sends one GET that names the app', async () => {
  const requests: unknown[] = [];
  serve(({ method, url, headers }, response) => {
    requests.push([method, url, headers['user-agent']]);
    response.writeHead(200, HTML_HEADERS).end('<title>Dal</title><img src="/a.jpg">');
  });

  const result = await fetcher.fetchPreview(`${origin}/dal?a=%C1#/step/2`);

  expect(result).toMatchObject({ preview: { title: 'Dal' }, resolvedUrl: null });
  expect(requests).toEqual([['GET', '/dal?a=%C1', expect.stringContaining('Knackmark')]]);
});

test('requests an http link over https and without cookies', async () => {
  const fetchMock = jest.fn().mockRejectedValue(new Error('Offline'));

  await expect(
    createPreviewFetcher(fetchMock).fetchPreview('http://example.com/a')
  ).rejects.toThrow('Offline');
  expect(fetchMock.mock.calls).toMatchObject([['https://example.com/a', { credentials: 'omit' }]]);
});

test('refuses a file URL without a request', async () => {
  const fetchMock = jest.fn();

  await expect(createPreviewFetcher(fetchMock).fetchPreview('file:///vault.db')).rejects.toThrow(
    'http(s)'
  );
  expect(fetchMock).not.toHaveBeenCalled();
});

test('times out when the server sends no response', async () => {
  await expect(
    createPreviewFetcher(nodeFetch, SHORT_TIMEOUT_MS).fetchPreview(origin)
  ).rejects.toThrow('timeout');
});

test('times out when the server trickles the body', async () => {
  serve((_request, response) => {
    response.writeHead(200, HTML_HEADERS);
    const interval = setInterval(() => response.write(' '), 5);
    response.on('close', () => clearInterval(interval));
  });

  await expect(
    createPreviewFetcher(nodeFetch, SHORT_TIMEOUT_MS).fetchPreview(origin)
  ).rejects.toThrow('timeout');
});

test('times out when fetch ignores the abort signal', async () => {
  const stalledFetcher = createPreviewFetcher(() => new Promise(() => {}), SHORT_TIMEOUT_MS);

  await expect(stalledFetcher.fetchPreview(origin)).rejects.toThrow('timeout');
});

test('rejects when the caller aborts', async () => {
  const controller = new AbortController();
  serve(() => controller.abort());

  await expect(fetcher.fetchPreview(origin, controller.signal)).rejects.toThrow('canceled');
});

test('parses only the first MAX_PREVIEW_BYTES of a body that never ends', async () => {
  const html = `${'<title>Dal</title>'.padEnd(MAX_PREVIEW_BYTES)}<meta property="og:title" content="Late">`;
  serve((_request, response) => response.writeHead(200, HTML_HEADERS).write(html));

  expect((await fetcher.fetchPreview(origin)).preview?.title).toBe('Dal');
});

test('disconnects at the headers of a PDF', async () => {
  const disconnection = waitForDisconnect();
  serve((_request, response) =>
    response
      .writeHead(200, { 'Content-Type': 'application/pdf', 'Content-Length': 30_000_000 })
      .write('%PDF')
  );

  expect(await fetcher.fetchPreview(`${origin}/plans.pdf`)).toEqual(EMPTY_RESPONSE);
  expect(await disconnection).toBe('disconnected');
});

test.each([
  ['the header', 'text/html; charset=windows-1251', ''],
  ['a meta element', 'text/html', '<meta charset="windows-1251">'],
])('decodes windows-1251 declared in %s', async (_source, contentType, metaElement) => {
  const body = Buffer.from(`${metaElement}<title>\xC1\xEE\xF0\xF9</title>`, 'latin1');
  serve((_request, response) => response.writeHead(200, { 'Content-Type': contentType }).end(body));

  expect((await fetcher.fetchPreview(origin)).preview?.title).toBe('Борщ');
});

test('gives no preview for status 403', async () => {
  serve((_request, response) =>
    response.writeHead(403, HTML_HEADERS).end('<title>Firewall</title>')
  );

  expect(await fetcher.fetchPreview(`${origin}/dal`)).toEqual(EMPTY_RESPONSE);
});

test('reports the destination of a redirect', async () => {
  serveRedirect('/recipes/dal');

  expect(await fetcher.fetchPreview(`${origin}/short`)).toMatchObject({
    preview: { title: 'Dal' },
    resolvedUrl: `${origin}/recipes/dal`,
  });
});

test('reports the destination of a redirect that ends in status 403', async () => {
  serveRedirect('/recipes/dal', 403);

  expect(await fetcher.fetchPreview(`${origin}/short`)).toEqual({
    preview: null,
    resolvedUrl: `${origin}/recipes/dal`,
  });
});

test.each([
  '/accounts/login/',
  '/consent?id=1',
  '/gate?next=%2Freel%2FAAA',
  '/404.html',
  '/',
  '/en-gb/',
])('discards a redirect to %s', async location => {
  serveRedirect(location);

  expect(await fetcher.fetchPreview(`${origin}/reel/AAA/`)).toEqual(EMPTY_RESPONSE);
});

test.each([
  ['a login form', 200, '<title>Members</title><input type="password">'],
  ['status 404', 404, '<title>Oops</title>'],
])('discards a redirect that ends in %s', async (_outcome, status, html) => {
  serveRedirect('/members', status, html);

  expect(await fetcher.fetchPreview(`${origin}/short`)).toEqual(EMPTY_RESPONSE);
});

test('does not resolve a page to its parent section', async () => {
  serveRedirect('/recipes/');

  expect((await fetcher.fetchPreview(`${origin}/recipes/dal`)).resolvedUrl).toBeNull();
});
