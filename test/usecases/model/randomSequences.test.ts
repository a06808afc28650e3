import * as fc from 'fast-check';

import { FOOD_TAG_IDS } from '@/domain/diet';
import { BLOOD_AMOUNTS } from '@/domain/entry';
import { RECORD_NAMES } from '@/domain/recordTypes';

import { COMMANDS } from './commands';
import { createDiaryModel } from './diaryModel';
import { readSortedDiary, sortDiary } from '../../support/diaryDatabase';
import { openObservedDatabase } from '../../support/observedDatabase';

const INJECTED_ERROR = new Error('injected statement failure');

const stepArbitrary = fc.record({
  commandName: fc.constantFrom(...Object.keys(COMMANDS)),
  dayKey: fc.constantFrom('2027-01-06', '2027-01-07', '2027-01-08'),
  recordIndex: fc.nat(20),
  recordName: fc.constantFrom('entries', ...RECORD_NAMES),
  details: fc.record({
    blood: fc.constant(true),
    bloodAmount: fc.constantFrom(null, ...BLOOD_AMOUNTS),
    nocturnal: fc.boolean(),
    incomplete: fc.boolean(),
    accident: fc.boolean(),
    timeUnknown: fc.boolean(),
  }),
  shouldReplaceNoPoopEntry: fc.boolean(),
  tags: fc.subarray([...FOOD_TAG_IDS]),
  // A command runs fewer than 10 statements, so most steps have no failure.
  failingStatementIndex: fc.nat(20),
});

async function runSteps(steps, assertDiary) {
  let statementCountBeforeFailure = Infinity;
  const database = await openObservedDatabase(() => {
    statementCountBeforeFailure -= 1;
    if (statementCountBeforeFailure === -1) {
      throw INJECTED_ERROR;
    }
  });
  const model = createDiaryModel();

  for (const [stepIndex, step] of steps.entries()) {
    const now = `2027-01-09T09:${String(stepIndex).padStart(2, '0')}:00-08:00`;
    statementCountBeforeFailure = step.failingStatementIndex;
    await COMMANDS[step.commandName](database, model, { ...step, now }).catch((error) =>
      expect(error).toBe(INJECTED_ERROR),
    );
    statementCountBeforeFailure = Infinity;

    // Reopening discards anything that was not committed.
    await database.openDatabase();
    assertDiary(await readSortedDiary(database), model);
  }
}

function assertAfterEveryStep(assertDiary) {
  const sequenceArbitrary = fc.array(stepArbitrary, { minLength: 20, maxLength: 50 });
  return fc.assert(
    fc.asyncProperty(sequenceArbitrary, (steps) => runSteps(steps, assertDiary)),
    { seed: 7, numRuns: 60 },
  );
}

test('the diary holds exactly the acknowledged writes', async () => {
  await assertAfterEveryStep((diary, model) => {
    expect(diary).toEqual(sortDiary(model.diary));
  });
});

test('a no-poop entry never shares its day with another entry', async () => {
  await assertAfterEveryStep(({ entries }) => {
    for (const noPoopEntry of entries.filter(({ kind }) => kind === 'no_poop')) {
      expect(entries.filter(({ dayKey }) => dayKey === noPoopEntry.dayKey)).toEqual([noPoopEntry]);
    }
  });
});
