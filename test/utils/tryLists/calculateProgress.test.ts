import { calculateProgress } from '@/utils/tryLists/calculateProgress';

const ZERO_COUNTS = { Planned: 0, Tried: 0, Worked: 0, DidntWork: 0, Skipped: 0 };

test('every outcome except Planned counts as done', () => {
  const progress = calculateProgress({ Planned: 1, Tried: 1, Worked: 1, DidntWork: 1, Skipped: 1 });

  expect(progress).toEqual({ doneCount: 4, entryCount: 5, percent: 80 });
});

test.each([
  [{}, 0],
  [{ Planned: 3 }, 0],
  [{ Planned: 2, Worked: 2 }, 50],
  [{ Planned: 1, Tried: 2 }, 67],
  [{ Planned: 1, Worked: 999 }, 99],
  [{ Skipped: 2 }, 100],
])('the counts %j give %i percent', (counts, expectedPercent) => {
  expect(calculateProgress({ ...ZERO_COUNTS, ...counts }).percent).toBe(expectedPercent);
});
