import { buildChapterRows, findPastedChapters } from '@/screens/editSave/pastedRows';

const CHAPTERS = [
  { seconds: 0, label: 'Intro' },
  { seconds: 95, label: 'Roll' },
];

test.each([
  ['into an empty field', '', '0:00 Intro 1:35 Roll'],
  ['after the previous text', '4:10', '4:100:00 Intro 1:35 Roll'],
  ['over the previous text', '4:10', '0:00 Intro 1:35 Roll'],
  ['over a previous text that it starts with', '0:00', '0:00 Intro 1:35 Roll'],
])('findPastedChapters reads a list pasted %s', (_, previousText, text) => {
  expect(findPastedChapters(previousText, text)).toEqual(CHAPTERS);
});

test('buildChapterRows skips a chapter that has a row', () => {
  const existingRows = [{ storedId: null, time: '95', label: 'Roll' }];

  expect(buildChapterRows(CHAPTERS, existingRows)).toEqual([
    { storedId: null, time: '0:00', label: 'Intro' },
  ]);
});
