import { formatTimestamp } from '@/utils/time/formatTimestamp';

test.each([
  [0, '0:00'],
  [95, '1:35'],
  [3599, '59:59'],
  [3600, '1:00:00'],
  [3723, '1:02:03'],
  [90_000, '25:00:00'],
])('formats %i seconds as %s', (seconds, expectedText) => {
  expect(formatTimestamp(seconds)).toBe(expectedText);
});
