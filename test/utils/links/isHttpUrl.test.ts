import { MAX_URL_LENGTH } from '@/constants/limits';
import { isHttpUrl } from '@/utils/links/isHttpUrl';

test.each([
  ['an upper-case scheme', 'HTTP://example.com'],
  ['an IDN host', 'https://приклад.укр/борщ'],
  ['MAX_URL_LENGTH characters', 'https://example.com/'.padEnd(MAX_URL_LENGTH, 'a')],
])('accepts a URL with %s', (_form, url) => {
  expect(isHttpUrl(url)).toBe(true);
});

test.each([
  ['no scheme', 'example.com'],
  ['another scheme', 'javascript:void(0)'],
  ['no host', 'https://?a'],
  ['a space in the host', 'https://exa mple.com'],
  ['an invalid port', 'https://example.com:99999'],
  ['an overlong host', `https://${'a'.repeat(4000)}𠀀.com`],
  ['over MAX_URL_LENGTH characters', 'https://example.com/'.padEnd(MAX_URL_LENGTH + 1, 'a')],
])('rejects a URL with %s', (_form, url) => {
  expect(isHttpUrl(url)).toBe(false);
});
