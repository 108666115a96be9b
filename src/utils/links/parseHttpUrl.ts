import { httpUrlSchema } from '@/types/primitives';

/** The limit of DNS. A much longer host overflows the Punycode encoder. */
const MAX_HOST_LENGTH = 253;

/** Matches a time appended by hand, as in `youtu.be/ID&t=30` and `youtube.com/watch?v=ID?t=30`. */
const APPENDED_TIME_PATTERN =
  /^(https?:\/\/(?:youtu\.be\/|(?:\w+\.)?youtube\.com\/watch\?v=)[\w-]+)[?&]t=/;

/** People often append the time with the wrong separator, which would make it part of the id. */
function repairTimeSeparator(text: string): string {
  return text.replace(
    APPENDED_TIME_PATTERN,
    (_, videoUrl: string) => `${videoUrl}${videoUrl.includes('?') ? '&' : '?'}t=`
  );
}

/** Returns null unless `text` is a parseable http(s) URL within MAX_URL_LENGTH. */
export function parseHttpUrl(text: string): URL | null {
  if (!httpUrlSchema.safeParse(text).success) return null;

  try {
    const url = new URL(repairTimeSeparator(text));
    return url.hostname.length <= MAX_HOST_LENGTH ? url : null;
  } catch {
    return null;
  }
}
