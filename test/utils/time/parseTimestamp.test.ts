import fc from 'fast-check';

import { formatTimestamp } from '@/utils/time/formatTimestamp';
import { parseTimestamp } from '@/utils/time/parseTimestamp';

test.each([
  ['0', 0],
  ['95', 95],
  [' 1:35 ', 95],
  ['90:00', 5400],
  ['1:02:03', 3723],
  ['120s', 120],
  ['1m30s', 90],
  ['1h15s', 3615],
  ['1H 2M', 3720],
])('parses "%s" as %i seconds', (text, expectedSeconds) => {
  expect(parseTimestamp(text)).toBe(expectedSeconds);
});

test.each([
  '',
  'abc',
  's',
  '12:75',
  '1:60:00',
  '1:2:3:4',
  '1:',
  '-5',
  '1.35',
  '1e3',
  '9'.repeat(20),
])('rejects "%s"', text => {
  expect(parseTimestamp(text)).toBeNull();
});

test('inverts formatTimestamp', () => {
  fc.assert(
    fc.property(fc.nat(999 * 3600), seconds => {
      expect(parseTimestamp(formatTimestamp(seconds))).toBe(seconds);
    }),
    { seed: 1 }
  );
});
