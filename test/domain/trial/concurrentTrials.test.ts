import { createEmptyDiary } from '@/domain/recordTypes';
import { hasChanges, planMerge } from '@/domain/transfer/merge/planMerge';

import { buildFoodTrial } from '../../support/factories';

const NOW = '2027-01-09T13:15:00-08:00';
const STORED_TRIAL = buildFoodTrial('2027-01-05');
const FILE_TRIAL = buildFoodTrial('2026-12-20', { tagId: 'fried' });

function planTrialMerge(storedTrials, fileTrials, now = NOW) {
  const foodTrials = fileTrials.map((record) => ({ record, canOverwrite: true }));
  return planMerge(
    { ...createEmptyDiary(), foodTrials: storedTrials },
    { ...createEmptyDiary(), foodTrials, preferences: null },
    now,
  );
}

function listWrittenTrials(storedTrials, fileTrials) {
  return planTrialMerge(storedTrials, fileTrials).change.after.foodTrials;
}

test('a running trial is restored as it is into a diary without one', () => {
  expect(listWrittenTrials([], [FILE_TRIAL])).toEqual([FILE_TRIAL]);
});

test('a second running trial arrives stopped today', () => {
  expect(listWrittenTrials([STORED_TRIAL], [FILE_TRIAL])).toEqual([
    { ...FILE_TRIAL, stoppedOn: '2027-01-09' },
  ]);
});

test.each([
  [null, 1],
  ['2027-01-07', 0],
])('a second trial with stoppedOn %s gives a stoppedTrialCount of %i', (stoppedOn, expected) => {
  const { summary } = planTrialMerge([STORED_TRIAL], [{ ...FILE_TRIAL, stoppedOn }]);

  expect(summary.stoppedTrialCount).toBe(expected);
});

test('a second restore on a later day changes nothing and reports no conflict', () => {
  const storedTrials = [STORED_TRIAL, ...listWrittenTrials([STORED_TRIAL], [FILE_TRIAL])];

  const { summary } = planTrialMerge(storedTrials, [FILE_TRIAL], '2027-01-12T09:00:00-08:00');

  expect(hasChanges(summary)).toBe(false);
  expect(summary.foodTrials.conflictCount).toBe(0);
});

test('of two running trials in one file, the earlier one continues', () => {
  expect(listWrittenTrials([], [STORED_TRIAL, FILE_TRIAL])).toEqual([
    { ...STORED_TRIAL, stoppedOn: '2027-01-09' },
    FILE_TRIAL,
  ]);
});

test('the file’s trial continues if the file has stopped the stored one', () => {
  const stoppedTrial = { ...STORED_TRIAL, stoppedOn: '2027-01-07', updatedAt: NOW };

  expect(listWrittenTrials([STORED_TRIAL], [stoppedTrial, FILE_TRIAL])).toEqual([
    stoppedTrial,
    FILE_TRIAL,
  ]);
});

test('a trial that only waits for its result keeps its verdict', () => {
  const waitingTrial = buildFoodTrial('2026-11-28');

  expect(listWrittenTrials([STORED_TRIAL], [waitingTrial])).toEqual([waitingTrial]);
});

test('an older backup does not resume a stopped trial', () => {
  const stoppedTrial = { ...FILE_TRIAL, stoppedOn: '2027-01-07', updatedAt: NOW };

  expect(listWrittenTrials([stoppedTrial], [FILE_TRIAL])).toEqual([]);
});

test('the stopped copy does not stop the original when it is restored there', () => {
  const stoppedCopies = listWrittenTrials([STORED_TRIAL], [FILE_TRIAL]);

  expect(listWrittenTrials([FILE_TRIAL], stoppedCopies)).toEqual([]);
});
