import { groupByDay } from '@/domain/diaryDay';
import { findDraftWarning, findWeekWarning } from '@/domain/warningSigns';

import { buildDayRecord, buildMovement } from '../support/factories';

const TODAY = '2027-01-09';
const YESTERDAY = '2027-01-08';
const SINGLE_SIGN_TITLE = 'Worth keeping an eye on';

function buildBloodyMovements(dayKeys: string[]) {
  return dayKeys.map((dayKey) => buildMovement(dayKey, { blood: true }));
}

function findWarning(records) {
  return findWeekWarning(groupByDay(records), TODAY);
}

test.each([
  [{ factors: ['bleeding'] }, SINGLE_SIGN_TITLE],
  [{ bellyPain: 3 }, SINGLE_SIGN_TITLE],
  [{ bellyPain: 2, bloating: 3, factors: ['period'] }, undefined],
])('a day record with %j has the warning %s', (fields, expected) => {
  expect(findWarning({ dayRecords: [buildDayRecord(TODAY, fields)] })?.title).toBe(expected);
});

test('blood on two earlier days brings no warning', () => {
  expect(findWarning({ entries: buildBloodyMovements(['2027-01-05', YESTERDAY]) })).toBeNull();
});

test('blood on three days, with or without a movement, says to tell a doctor', () => {
  const entries = buildBloodyMovements(['2027-01-03', '2027-01-05', '2027-01-05']);
  const dayRecords = [buildDayRecord(YESTERDAY, { factors: ['bleeding'] })];

  expect(findWarning({ entries, dayRecords })).toEqual({
    title: 'Blood on 3 of the last 7 days',
    message: expect.stringMatching(/^Please tell your doctor or care team\./),
  });
});

test.each([
  [5, TODAY, SINGLE_SIGN_TITLE],
  [6, TODAY, 'Blood in 6 movements today'],
  [7, YESTERDAY, 'Blood in 7 movements yesterday'],
])('%i bloody movements on %s have the warning "%s"', (movementCount, dayKey, expected) => {
  const entries = buildBloodyMovements(Array(movementCount).fill(dayKey));

  expect(findWarning({ entries })?.title).toBe(expected);
});

test('six bloody movements say to get advice today', () => {
  const entries = buildBloodyMovements(Array(6).fill(TODAY));

  expect(findWarning({ entries })?.message).toMatch(/^Please get medical advice today\./);
});

describe('a draft', () => {
  const twoBloodyDays = groupByDay({ entries: buildBloodyMovements(['2027-01-05', YESTERDAY]) });

  test('without a warning sign has no warning, whatever the week holds', () => {
    const days = groupByDay({ entries: buildBloodyMovements(Array(6).fill(TODAY)) });

    expect(findDraftWarning({ entry: buildMovement(TODAY) }, days, TODAY)).toBeNull();
  });

  test('counts towards repeated bleeding', () => {
    const dayRecord = buildDayRecord(TODAY, { factors: ['bleeding'] });

    expect(findDraftWarning({ dayRecord }, twoBloodyDays, TODAY)?.title).toBe(
      'Blood on 3 of the last 7 days',
    );
  });

  test('from before the week does not count', () => {
    const entry = buildMovement('2027-01-02', { blood: true });

    expect(findDraftWarning({ entry }, twoBloodyDays, TODAY)?.title).toBe(SINGLE_SIGN_TITLE);
  });

  test('of a stored entry is counted once', () => {
    const entries = buildBloodyMovements(Array(5).fill(TODAY));

    expect(findDraftWarning({ entry: entries[0] }, groupByDay({ entries }), TODAY)?.title).toBe(
      SINGLE_SIGN_TITLE,
    );
  });
});
