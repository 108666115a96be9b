import { parseChapterList } from '@/utils/time/parseChapterList';

test.each([
  ['one on each line', '0:00 Intro\n1:02:03 The roll'],
  ['Windows line breaks', '0:00 Intro\r\n1:02:03 The roll\r\n'],
  ['line breaks replaced by spaces', '0:00 Intro 1:02:03 The roll'],
  ['a heading on the same line', 'Chapters: 0:00 Intro 1:02:03 The roll'],
  ['prose around them', 'Thanks for watching!\n\n0:00 Intro\n1:02:03 The roll\n\nFollow me'],
  ['separators', '• 00:00 – Intro\n- 01:02:03: The roll'],
  ['brackets', '[0:00] Intro\n(1:02:03) The roll'],
  ['numbering', '1. 0:00 Intro\n2. 1:02:03 The roll'],
  ['ranges', '0:00 - 1:02:03 Intro\n1:02:03–1:10:00 The roll'],
  ['labels first', 'Intro - 0:00\nThe roll (1:02:03)'],
  ['labels first on one line', 'Intro 0:00 The roll 1:02:03'],
])('parses chapters with %s', (_, text) => {
  expect(parseChapterList(text)).toEqual([
    { seconds: 0, label: 'Intro' },
    { seconds: 3723, label: 'The roll' },
  ]);
});

test('keeps a time inside the label when each chapter has its own line', () => {
  expect(parseChapterList('0:00 Intro\n1:35 A 1:15 brew ratio')).toEqual([
    { seconds: 0, label: 'Intro' },
    { seconds: 95, label: 'A 1:15 brew ratio' },
  ]);
});

test('gives a time without text an empty label', () => {
  expect(parseChapterList('1:35')).toEqual([{ seconds: 95, label: '' }]);
});

test.each(['', 'No times here', '95', '12:75 Melody', '1:02:75 Melody', '16:9', 'localhost:8081'])(
  'finds no chapter in %j',
  text => {
    expect(parseChapterList(text)).toEqual([]);
  }
);
