import { millisecondsInDay } from 'date-fns/constants';

import { getTrialStatus } from '@/utils/trial/getTrialStatus';

test.each([
  [0, { kind: 'active', remainingDayCount: 14 }],
  [5 * millisecondsInDay, { kind: 'active', remainingDayCount: 9 }],
  [14 * millisecondsInDay, { kind: 'active', remainingDayCount: 1 }],
  [14 * millisecondsInDay + 1, { kind: 'ended' }],
])('%i ms after the first save the status is %j', (currentTime, expectedStatus) => {
  expect(getTrialStatus({ firstSaveAt: 0, unlocked: false }, currentTime)).toEqual(expectedStatus);
});

test('the trial has not started before the first save', () => {
  expect(getTrialStatus({ firstSaveAt: null, unlocked: false }, 0)).toEqual({ kind: 'notStarted' });
});

test('an unlock outlasts the trial', () => {
  const status = getTrialStatus({ firstSaveAt: 0, unlocked: true }, 99 * millisecondsInDay);

  expect(status).toEqual({ kind: 'unlocked' });
});
