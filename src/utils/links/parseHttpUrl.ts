import { httpUrlSchema } from '@/types/primitives';

/** The limit of DNS. A much longer host overflows the Punycode encoder. */
const MAX_HOST_LENGTH = 253;

/** Returns null unless `text` is a parseable http(s) URL within MAX_URL_LENGTH. */
export function parseHttpUrl(text: string): URL | null {
  if (!httpUrlSchema.safeParse(text).success) return null;

  try {
    const url = new URL(text);
    return url.hostname.length <= MAX_HOST_LENGTH ? url : null;
  } catch {
    return null;
  }
}
