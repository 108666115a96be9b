import { httpUrlSchema } from '@/types/primitives';

/** Returns null unless `text` is a parseable http(s) URL within MAX_URL_LENGTH. */
export function parseHttpUrl(text: string): URL | null {
  if (!httpUrlSchema.safeParse(text).success) return null;

  try {
    return new URL(text);
  } catch {
    return null;
  }
}
