import { parseBookmarks } from '@/services/bookmarks/parseBookmarks';

function parseDateColumn(...values: string[]) {
  const rows = values.map(value => `https://example.com/rye,"${value}"`);
  const { bookmarks } = parseBookmarks(['URL,Date', ...rows].join('\n'));
  return bookmarks.map(({ createdAt }) => (createdAt === null ? null : new Date(createdAt)));
}

test.each([
  '1709629950',
  '1709629950000',
  '1709629950000000',
  '1,709,629,950',
  '2024-03-05T09:12:30.000Z',
  '2024-03-05 11:12:30+02:00',
  '20240305T091230Z',
  'Tue, 05 Mar 2024 09:12:30 GMT',
])('reads %s as an instant', value => {
  expect(parseDateColumn(value)).toEqual([new Date('2024-03-05T09:12:30Z')]);
});

test.each([
  '2024-03-05',
  '2024/3/5',
  '20240305',
  '05.03.2024',
  '5.3.24',
  '05-Mar-24',
  'March 5th, 2024',
  '5. März 2024',
  '5 березня 2024 р.',
  '5 de marzo de 2024',
  '5 mars 2024',
  '45356',
])('reads %s as a local date', value => {
  expect(parseDateColumn(value)).toEqual([new Date(2024, 2, 5)]);
});

test.each([
  ['9:12 PM', 21],
  ['12:12 AM', 0],
  ['12:12 p.m.', 12],
])('reads the time %s', (time, expectedHour) => {
  expect(parseDateColumn(`2024-03-05 ${time}`)).toEqual([new Date(2024, 2, 5, expectedHour, 12)]);
});

test.each(['soon', '0', '2024-02-30', '1.7E+09'])(
  'keeps a bookmark dated %s, without a date',
  value => {
    expect(parseDateColumn(value)).toEqual([null]);
  }
);

test.each([
  ['25/03/2024', new Date(2024, 1, 1)],
  ['03/25/2024', new Date(2024, 0, 2)],
])('takes the order of 01/02/2024 from %s in the same column', (otherValue, expectedDate) => {
  expect(parseDateColumn('01/02/2024', otherValue)).toEqual([expectedDate, new Date(2024, 2, 25)]);
});

test.each([
  ['no other date gives the order', ['03/03/2024']],
  ['the other dates disagree', ['25/03/2024', '03/25/2024']],
])('rejects 01/02/2024 when %s', (_, otherValues) => {
  expect(() => parseDateColumn('01/02/2024', ...otherValues)).toThrow('ambiguousDate in row 2');
});
