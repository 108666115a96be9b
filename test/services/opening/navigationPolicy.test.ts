import { getNavigationAction } from '@/services/opening/navigationPolicy';

test.each([
  ['https://example.com/guide', 'load'],
  ['HTTPS://EXAMPLE.COM', 'load'],
  ['https://example.com/viewer?file=tab.pdf', 'load'],
  ['http://example.com/guide', 'external'],
  ['https://example.com/tab.pdf', 'external'],
  ['https://example.com/TAB.PDF?download=1#page=2', 'external'],
  ['intent://watch#Intent;scheme=https;end', 'block'],
  ['spotify:episode:1', 'block'],
  ['javascript:void(0)', 'block'],
  ['file:///documents/vault.db', 'block'],
  ['data:text/html,page', 'block'],
  ['about:blank', 'block'],
  ['', 'block'],
])('a top-frame navigation to "%s" gets the action %s', (url, expectedAction) => {
  expect(getNavigationAction(url, true)).toBe(expectedAction);
});

test.each([
  ['https://example.com/embed', 'load'],
  ['about:blank', 'load'],
  ['about:srcdoc', 'load'],
  ['http://example.com/embed', 'block'],
  ['https://example.com/tab.pdf', 'block'],
  ['spotify:episode:1', 'block'],
])('an iframe navigation to "%s" gets the action %s', (url, expectedAction) => {
  expect(getNavigationAction(url, false)).toBe(expectedAction);
});
