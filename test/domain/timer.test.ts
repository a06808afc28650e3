import { formatElapsedTime, getElapsedSec, getTimerPhase } from '@/domain/timer';

const STARTED_AT = '2027-01-09T13:15:00-08:00';
const RUNNING_SESSION = { startedAt: STARTED_AT, running: true, stoppedAt: null };
const STOPPED_SESSION = {
  startedAt: STARTED_AT,
  running: false,
  stoppedAt: '2027-01-09T13:19:32-08:00',
};

function getMsAfterStart(elapsedSec: number) {
  return Date.parse(STARTED_AT) + elapsedSec * 1000;
}

test.each([
  [599, 'running'],
  [600, 'overdue'],
  [3599, 'overdue'],
  [3600, 'autoStopped'],
])('after %i seconds, a timer with a threshold of 10 minutes is %s', (elapsedSec, expected) => {
  expect(getTimerPhase(RUNNING_SESSION, 10, getMsAfterStart(elapsedSec))).toBe(expected);
});

test('a stopped timer stays stopped after 60 minutes', () => {
  expect(getTimerPhase(STOPPED_SESSION, 10, getMsAfterStart(7200))).toBe('stopped');
});

test('a clock set back gives zero instead of a negative time', () => {
  expect(getElapsedSec(RUNNING_SESSION, getMsAfterStart(-600))).toBe(0);
});

test.each([
  [0, '00:00'],
  [272, '04:32'],
  [3600, '60:00'],
])('formats %i seconds as %s', (elapsedSec, expected) => {
  expect(formatElapsedTime(elapsedSec)).toBe(expected);
});
