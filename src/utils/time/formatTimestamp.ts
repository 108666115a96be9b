import { secondsInHour, secondsInMinute } from 'date-fns/constants';

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats a playback time as `1:35`, or as `1:02:03` from one hour. */
export function formatTimestamp(seconds: number): string {
  const hours = Math.floor(seconds / secondsInHour);
  const minutes = Math.floor((seconds % secondsInHour) / secondsInMinute);
  const secondsText = padTwoDigits(Math.floor(seconds % secondsInMinute));

  if (hours === 0) return `${minutes}:${secondsText}`;
  return `${hours}:${padTwoDigits(minutes)}:${secondsText}`;
}
