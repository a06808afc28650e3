import { fireEvent, screen } from 'expo-router/testing-library';

import { buildDiary, repeatDays } from '../support/diaryFactory';
import { buildDayRecord, buildMovement } from '../support/factories';
import { renderApp, TODAY, YESTERDAY } from '../support/renderApp';
import { flushUpdates, pressButton, pressControl } from '../support/userActions';

async function renderTrends(diary) {
  await renderApp('/insights', diary);
  await pressControl('radio', 'Trends');
}

describe('with two movements six days apart', () => {
  beforeEach(() =>
    renderTrends(buildDiary([{ types: [1] }, ...repeatDays(5, {}), { types: [2] }])),
  );

  test('the rate is a minimum that names the unlogged days', () => {
    expect(screen.getByText('At least 2.0 a week')).toBeVisible();
    expect(screen.getByText('2 in 7 days, 5 days not logged')).toBeVisible();
  });

  test('the unlogged days are the longest gap', () => {
    expect(
      screen.getByLabelText('Longest gap: 5 days, without a movement: 5 not logged'),
    ).toBeVisible();
  });
});

test('two well logged periods are compared', async () => {
  await renderTrends(
    buildDiary([...repeatDays(30, { types: [4] }), ...repeatDays(30, { types: [6, 6, 6] })]),
  );

  expect(screen.getByText('90 on 30 logged days, up from 1.0 a day')).toBeVisible();
  expect(screen.getByLabelText('Abnormal days: 100%, 30 of 30 days, 0% before')).toBeVisible();
});

test('no figure is compared with a single earlier day', async () => {
  await renderTrends(buildDiary([{ types: [7, 7] }, ...repeatDays(30, { types: [4] })]));

  expect(screen.getByText('30 on 30 logged days')).toBeVisible();
  expect(screen.queryByText(/before/)).toBeNull();
});

test('severe strain and mucus on every movement are counted', async () => {
  const entries = [YESTERDAY, TODAY, TODAY].map((dayKey) =>
    buildMovement(dayKey, { strain: 3, mucus: true }),
  );

  await renderTrends({ entries });

  expect(screen.getByLabelText('Strain: 2 days, 3 movements, 3 severe')).toBeVisible();
  expect(screen.getByLabelText('Mucus: 2 days, 3 movements')).toBeVisible();
});

test('the chart has a summary for screen readers', async () => {
  await renderTrends(buildDiary([{ types: [6, 7, 7] }, { types: ['noPoop'] }, { types: [3] }]));

  expect(
    screen.getByLabelText(
      'Chart of 30 days, with at most 3 movements a day. Types 3–5 on 1 day. Loose on 1 day. No poop on 1 day. Not logged on 27 days.',
    ),
  ).toBeVisible();
});

describe('a day picked with the stepper', () => {
  beforeEach(async () => {
    await renderTrends({
      entries: [buildMovement(YESTERDAY, { bristol: 7, urgency: 2 }), buildMovement(YESTERDAY)],
    });
    await pressButton('Pick a day');
    await pressButton('Previous day');
  });

  test('shows its figures', () => {
    expect(screen.getByText('1 of types 3–5 · 1 loose')).toBeVisible();
    expect(screen.getByText('Moderate urgency')).toBeVisible();
  });

  test('leads to its Day screen', async () => {
    await pressButton('Open day');

    expect(screen).toHavePathname('/day/2027-01-08');
  });

  test('opens one Day screen on a double tap', async () => {
    const openButton = screen.getByRole('button', { name: 'Open day' });

    fireEvent.press(openButton);
    fireEvent.press(openButton);
    await flushUpdates();
    await pressButton('Back');

    expect(screen).toHavePathname('/insights');
  });
});

test('cards with nothing to show are left out', async () => {
  await renderTrends(buildDiary(repeatDays(3, { types: [4] })));

  expect(screen.getByText('7.0 a week')).toBeVisible();
  expect(screen.queryByText(/^(Symptoms|Longest gap|Before and after)$/)).toBeNull();
});

test('a range of no-poop days shows the gap and no stool types', async () => {
  await renderTrends(buildDiary(repeatDays(3, { types: ['noPoop'] })));

  expect(
    screen.getByLabelText('Longest gap: 3 days, without a movement: 3 marked no poop'),
  ).toBeVisible();
  expect(screen.queryByText('How often each type')).toBeNull();
});

test('a range with only day records shows them', async () => {
  await renderTrends({ dayRecords: [buildDayRecord(TODAY, { bloating: 2, factors: ['stress'] })] });

  expect(screen.getByLabelText(/Bloating on 1 day\. Stress on 1 day\.$/)).toBeVisible();
  expect(screen.getByLabelText('Bloating: 1 day, 1 moderate')).toBeVisible();
});

test('a range with only a check-in shows the empty state', async () => {
  await renderTrends(buildDiary([{ tags: ['fried'] }]));

  expect(screen.getByText('No entries in the last 30 days')).toBeVisible();
});

test('a sheet explains how Fennel counts', async () => {
  await renderApp('/insights');

  await pressButton('How Fennel counts');

  expect(screen.getByText(/They are not a medical score/)).toBeVisible();
});

test('the report opens from Insights', async () => {
  await renderTrends({});

  await pressButton('Report for your doctor');

  expect(screen).toHavePathname('/settings/report');
});
