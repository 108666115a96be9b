import { secondsInHour, secondsInMinute } from 'date-fns/constants';

/** Matches `1:35`, `90:00` and `1:02:03`; rejects `12:75` and `1:60:00`. */
const CLOCK_PATTERN = /^(?:(\d{1,3}):(?=[0-5]?\d:))?(\d{1,4}):([0-5]?\d)$/;

/** Matches `95`, `95s`, `1m30s` and `1h 15s`; rejects `1.35` and the empty string. */
const UNITS_PATTERN = /^(?=\d)(?:(\d{1,3})h ?)?(?:(\d{1,4})m ?)?(?:(\d{1,6})s?)?$/i;

/** Returns the whole seconds of the playback time `text`, or null when it is not one. */
export function parseTimestamp(text: string): number | null {
  const trimmedText = text.trim();
  const match = CLOCK_PATTERN.exec(trimmedText) ?? UNITS_PATTERN.exec(trimmedText);
  if (!match) return null;

  const [, hours = 0, minutes = 0, seconds = 0] = match;
  return Number(hours) * secondsInHour + Number(minutes) * secondsInMinute + Number(seconds);
}
