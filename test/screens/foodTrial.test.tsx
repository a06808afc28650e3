import { screen, userEvent } from '@testing-library/react-native';

import { MS_PER_DAY } from '@/domain/days';

import { suspendApp } from '../support/deviceEvents';
import { buildDiary, repeatDays } from '../support/diaryFactory';
import { buildFoodTrial, buildMovement } from '../support/factories';
import { renderApp, TODAY } from '../support/renderApp';
import { buildTrialDiary } from '../support/trialFactory';
import {
  advanceTime,
  flushUpdates,
  openTab,
  pickDateTime,
  pressButton,
  pressControl,
  typeText,
} from '../support/userActions';

const RUNNING_TRIAL = buildFoodTrial('2026-12-30');
const FINISHED_TRIAL = buildFoodTrial('2026-11-01');
const getSameDayTypes = ({ hasFood }) => (hasFood ? [7, 7] : [6]);

async function skipDays(dayCount: number) {
  await suspendApp(dayCount * MS_PER_DAY);
  await flushUpdates();
}

async function confirmSafetyAndStart() {
  await pressControl('switch', 'None of these apply to me');
  await pressButton('Start the test');
}

test('"Test this food" starts a trial of that food with the typed portion', async () => {
  const signalDays = repeatDays(
    10,
    { tags: ['dairy'], types: [7, 7] },
    ...repeatDays(4, { tags: [], types: [6] }),
  );
  const { crypto } = await renderApp('/insights', buildDiary([...signalDays, {}]));
  crypto.createRandomBytes = async () => Uint8Array.of(1, 0, 0, 1, 0, 1, 1);

  await pressButton('Test this food');
  await typeText('Usual portion (optional)', 'One glass');
  await pressButton('Continue');
  await confirmSafetyAndStart();

  expect(screen.getByText('Have dairy today')).toBeVisible();
  expect(screen.getByText(/^One glass/)).toBeVisible();
});

describe('set-up', () => {
  test('stores the chosen food, length and start day', async () => {
    const { database } = await renderApp('/trial/new');

    await pressControl('radio', 'Caffeine');
    await pressControl('radio', '4 weeks');
    pickDateTime('Start', '2027-01-12T12:00:00');
    await pressButton('Continue');
    await confirmSafetyAndStart();

    expect(database.tables.foodTrials).toMatchObject([
      { tagId: 'caffeine', blockDayCount: 2, startDayKey: '2027-01-12' },
    ]);
    expect(screen.getByText('Starts on Jan 12')).toBeVisible();
  });

  test('asks for a food', async () => {
    await renderApp('/trial/new?tagId=alcohol');

    await pressButton('Continue');

    expect(screen.getByText('Choose a food to test.')).toBeVisible();
  });

  test('cannot start before the safety step is confirmed', async () => {
    await renderApp('/trial/new?tagId=dairy');

    await pressButton('Continue');

    expect(screen.getByRole('button', { name: 'Start the test' })).toBeDisabled();
  });

  test('advises coeliac testing before a gluten test', async () => {
    await renderApp('/trial/new?tagId=gluten-wheat');

    await pressButton('Continue');

    expect(screen.getByText('Ask a doctor about coeliac testing first')).toBeVisible();
  });

  test('returns to the start day if that day passes during the safety step', async () => {
    await renderApp('/trial/new?tagId=dairy');
    pickDateTime('Start', '2027-01-10T12:00:00');
    await pressButton('Continue');
    await skipDays(2);

    await confirmSafetyAndStart();

    expect(screen.getByText('That day has passed. Choose today or a later one.')).toBeVisible();
  });

  test('asks before Back discards a typed portion', async () => {
    await renderApp('/trial/new?tagId=dairy');
    await typeText('Usual portion (optional)', 'One glass');

    await pressButton('Back');

    expect(screen.getByText('Leave without starting?')).toBeVisible();
  });

  test('stays open when the write fails', async () => {
    const { database } = await renderApp('/trial/new?tagId=dairy');
    await pressButton('Continue');
    database.runTransaction.mockRejectedValueOnce(new Error('write failed'));

    await confirmSafetyAndStart();

    expect(screen.getByText('Could not save, try again')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Start the test' })).toBeEnabled();
  });

  test('is refused while another trial runs', async () => {
    await renderApp('/trial/new?tagId=fried', { foodTrials: [RUNNING_TRIAL] });

    expect(screen.getByText('One test at a time')).toBeVisible();
  });
});

describe('a running trial', () => {
  test('is on Home as soon as it is started', async () => {
    await renderApp('/trial/new?tagId=dairy');
    await pressButton('Continue');
    await confirmSafetyAndStart();

    await pressButton('Back');

    expect(screen.getByText(/^Day 1 of 42 · (Have|No) dairy today$/)).toBeVisible();
  });

  test.each([
    [2, 'Day 13 of 42 · No dairy today'],
    [32, 'Dairy test · One more day to log'],
  ])('after %i days in the background, Home reads "%s"', async (dayCount, expectedText) => {
    await renderApp('/', { foodTrials: [RUNNING_TRIAL] });

    await skipDays(dayCount);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('moves to the next day at midnight', async () => {
    await renderApp('/', { foodTrials: [RUNNING_TRIAL], now: '2027-01-10T23:59:30-08:00' });

    await advanceTime(60_000);
    await flushUpdates();

    expect(screen.getByText('Day 13 of 42 · No dairy today')).toBeVisible();
  });

  test('follows the calendar day of a new time zone', async () => {
    const { clock } = await renderApp('/', { foodTrials: [RUNNING_TRIAL] });
    clock.setTimeZone('Asia/Tokyo');

    await suspendApp(0);
    await flushUpdates();

    expect(screen.getByText('Day 12 of 42 · Have dairy today')).toBeVisible();
  });

  test('suggests stopping after a warning sign', async () => {
    const entries = [buildMovement(TODAY, { blood: true })];

    await renderApp('/', { foodTrials: [RUNNING_TRIAL], entries });

    expect(screen.getByText('Consider stopping your dairy test')).toBeVisible();
  });

  test('shows no symptom figures', async () => {
    const diary = buildTrialDiary(RUNNING_TRIAL, getSameDayTypes);

    await renderApp(`/trial/${RUNNING_TRIAL.id}`, { ...diary, foodTrials: [RUNNING_TRIAL] });

    expect(screen.getByText('On plan for 10 of 10 days')).toBeVisible();
    expect(screen.queryByText(/Symptom points/)).toBeNull();
  });

  test('shows its finished rounds and no verdict once stopped', async () => {
    const diary = buildTrialDiary(RUNNING_TRIAL, getSameDayTypes);
    await renderApp(`/trial/${RUNNING_TRIAL.id}`, { ...diary, foodTrials: [RUNNING_TRIAL] });

    await pressButton('Stop the test');
    await pressButton('Stop');

    expect(screen.getByText('Stopped early')).toBeVisible();
    expect(screen.getByText('Worse in 1 of 1 round')).toBeVisible();
  });
});

describe('a trial that reaches its result day', () => {
  beforeEach(async () => {
    const diary = buildTrialDiary(RUNNING_TRIAL, getSameDayTypes);
    await renderApp('/', { ...diary, foodTrials: [RUNNING_TRIAL] });
    await skipDays(33);
    await pressButton('Dairy test · Your result is ready');
  });

  test('shows its verdict and figures', () => {
    expect(screen.getByText('Your days were worse with dairy')).toBeVisible();
    expect(screen.getByLabelText('With: 4.0')).toBeVisible();
    expect(screen.getByText('Worse in 7 of 7 rounds')).toBeVisible();
  });

  test('shows the caution and the disclaimer', () => {
    expect(screen.getByText(/doctor or dietitian/)).toBeVisible();
    expect(screen.getByText('Trends only. Not causation, not medical advice.')).toBeVisible();
  });
});

describe('an ended trial', () => {
  test('gets its verdict from the diary as it is now', async () => {
    const diary = buildTrialDiary(FINISHED_TRIAL, () => [4]);
    const entries = diary.entries.slice(0, 30);
    const checkins = diary.checkins.slice(0, 30);
    await renderApp('/insights', { entries, checkins, foodTrials: [FINISHED_TRIAL] });
    expect(screen.getByText(/^No clear difference/)).toBeVisible();

    await openTab('History');
    await userEvent.press(screen.getAllByRole('button', { name: /^Type 4/ })[0]);
    await flushUpdates();
    await pressButton('Delete entry');
    await pressButton('Delete');
    await openTab('Insights');

    expect(screen.getByText(/^Too few days to tell/)).toBeVisible();
  });

  test('leaves the list when it is deleted', async () => {
    await renderApp('/insights', { foodTrials: [FINISHED_TRIAL] });
    await pressButton('Dairy test');

    await pressButton('Delete the test');
    await pressButton('Delete');

    expect(screen.getByText('Test deleted')).toBeVisible();
    expect(screen.queryByText('Dairy test')).toBeNull();
  });
});
