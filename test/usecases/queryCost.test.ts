import { createTrailingRange } from '@/domain/days';
import { getMonthRange } from '@/domain/history/calendar';
import {
  isDiaryEmpty,
  readCalendarMonth,
  readDayPage,
  readDays,
  readPreviousMovement,
} from '@/usecases/dayReads';
import { saveEntry } from '@/usecases/entryWrites';
import { readNudge } from '@/usecases/homeReads';
import { readFoodSignals } from '@/usecases/insightReads';
import { readPeriod } from '@/usecases/periodReads';

import { buildMovement } from '../support/factories';
import { openObservedDatabase } from '../support/observedDatabase';

const TODAY = '2027-01-09';

function logMovement(repos) {
  return saveEntry(repos, { entry: buildMovement(TODAY), shouldReplaceNoPoopEntry: false });
}

/** Returns the query-plan steps that read a diary table while `task` runs. */
async function listTableAccesses(task) {
  const planSteps = [];
  const database = await openObservedDatabase(async (sql, params, connection) => {
    if (params) {
      planSteps.push(...(await connection.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, params)));
    }
  });
  await database.runTransaction(logMovement);
  planSteps.length = 0;

  await database.runTransaction(task);
  return planSteps
    .map(({ detail }) => detail)
    .filter((detail) => /entries|dietCheckins|dayRecords/.test(detail));
}

test.each([
  ['the first-launch check', isDiaryEmpty],
  ['a log', logMovement],
  ['a delete', (repos) => repos.entries.deleteByKeys(['id'])],
  ['a day range', (repos) => readDays(repos, { firstDayKey: '2027-01-01', lastDayKey: TODAY })],
  ['a History page', (repos) => readDayPage(repos, { beforeDayKey: null, limit: 20 })],
  ['a calendar month', (repos) => readCalendarMonth(repos, getMonthRange(TODAY))],
  ['a period', (repos) => readPeriod(repos, createTrailingRange(TODAY, 30), TODAY)],
  ['the previous movement', (repos) => readPreviousMovement(repos, `${TODAY}T09:00:00-08:00`)],
  ['the nudge', (repos) => readNudge(repos, TODAY)],
  ['the food signal', (repos) => readFoodSignals(repos, TODAY)],
])('%s searches an index and scans no table', async (_name, task) => {
  const tableAccesses = await listTableAccesses(task);

  expect(new Set(tableAccesses.map((detail) => detail.split(' ')[0]))).toEqual(new Set(['SEARCH']));
});

test('a log writes one row', async () => {
  let connection;
  const database = await openObservedDatabase((_sql, _params, currentConnection) => {
    connection = currentConnection;
  });
  const readChangeCount = async () =>
    (await connection.getAllAsync('SELECT total_changes() AS count', []))[0].count;
  await database.runTransaction(logMovement);
  const previousChangeCount = await readChangeCount();

  await database.runTransaction(logMovement);

  expect((await readChangeCount()) - previousChangeCount).toBe(1);
});
