import { screen, within } from '@testing-library/react-native';

import { buildDiary, repeatDays } from '../support/diaryFactory';
import { DEFAULT_PALETTE, renderApp } from '../support/renderApp';
import { openTab, pressButton, pressControl } from '../support/userActions';

const TEN_DAY_DIARY = buildDiary([
  ...[7, 6, 1, 4].map((bristol) => ({ tags: ['fried'], types: [bristol] })),
  ...[7, 4].map((bristol) => ({ tags: ['alcohol'], types: [bristol] })),
  ...repeatDays(4, { tags: [], types: [4] }),
]);

function getFoodRow(label: string) {
  return within(screen.getByRole('button', { name: new RegExp(`^${label}`) }));
}

test('acceptance 6: fried shows 75% against 17%, difference +58', async () => {
  await renderApp('/insights', TEN_DAY_DIARY);

  const row = getFoodRow('Fried');

  expect(row.getByText('75%')).toBeVisible();
  expect(row.getByText('17%')).toBeVisible();
  expect(row.getByText('+58')).toBeVisible();
});

test('acceptance 7: a tag ticked on 2 days is greyed out as "not enough data"', async () => {
  await renderApp('/insights', TEN_DAY_DIARY);

  const row = getFoodRow('Alcohol');

  expect(row.getByText('not enough data')).toBeVisible();
  expect(row.getByText('Alcohol')).toHaveStyle({ color: DEFAULT_PALETTE.foregroundMuted });
  expect(row.getByText('50%')).toHaveStyle({ color: DEFAULT_PALETTE.foregroundMuted });
});

test('acceptance 8: changing type 4 to 7 from History makes the day abnormal', async () => {
  await renderApp('/insights', buildDiary([{ tags: ['fried'], types: [4] }]));
  expect(screen.getByText('1 day has an entry, 0 abnormal')).toBeVisible();

  await openTab('History');
  await pressButton(/^Type 4/);
  await pressControl('radio', 'Type 7 · Liquid');
  await pressButton('Save');
  await openTab('Insights');

  expect(screen.getByText('1 day has an entry, 1 abnormal')).toBeVisible();
  expect(getFoodRow('Fried').getByText('100%')).toBeVisible();
});

test('opens on 30 days and the same day', async () => {
  await renderApp('/insights', TEN_DAY_DIARY);

  expect(screen.getByRole('radio', { name: '30 days' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Same day' })).toBeChecked();
});

test('lists all 12 foods', async () => {
  await renderApp('/insights', TEN_DAY_DIARY);

  expect(screen.getAllByRole('button', { name: /Difference:/ })).toHaveLength(12);
});

test('the range limits the counted days', async () => {
  await renderApp('/insights', TEN_DAY_DIARY);

  await pressControl('radio', '7 days');

  expect(screen.getByRole('progressbar', { name: 'Diet logged on 7 of 7 days' })).toBeVisible();
});

test('Next day compares the day after each check-in', async () => {
  await renderApp('/insights', TEN_DAY_DIARY);

  await pressControl('radio', 'Next day');

  expect(
    screen.getByLabelText(
      'Fried. With: 4 days, 75% abnormal. Without: 5 days, 0% abnormal. Difference: +75',
    ),
  ).toBeVisible();
});

test('the food sheet states the same-day and the next-day numbers', async () => {
  await renderApp('/insights', TEN_DAY_DIARY);

  await pressButton(/^Fried/);

  expect(
    screen.getByText(
      '3 of 4 days with fried food were abnormal (75%), against 1 of 6 other days (17%).',
    ),
  ).toBeVisible();
  expect(
    screen.getByText(
      '3 of 4 days after fried food were abnormal (75%), against 0 of 5 other days (0%).',
    ),
  ).toBeVisible();
});

test('the food sheet splits the abnormal days', async () => {
  await renderApp('/insights', TEN_DAY_DIARY);

  await pressButton(/^Alcohol/);

  expect(screen.getByText('Loose: 1 day')).toBeVisible();
});

test('the sheet of a food that was never ticked has no rates', async () => {
  await renderApp('/insights', TEN_DAY_DIARY);

  await pressButton(/^Dairy/);

  expect(screen.getByText('No logged days with dairy.')).toBeVisible();
});

test('a large difference in a short diary does not stand out', async () => {
  await renderApp('/insights', TEN_DAY_DIARY);

  expect(screen.getByText(/^No food stands out from chance yet/)).toBeVisible();
  expect(screen.queryByText('Stands out · Past year')).toBeNull();
});

test('a signal from before the selected range stands out, with its lag and both means', async () => {
  const daySpecs = repeatDays(
    10,
    { tags: ['dairy'], types: [7, 7] },
    ...repeatDays(4, { tags: [], types: [6] }),
  );

  await renderApp('/insights', buildDiary([...daySpecs, ...repeatDays(100, {})]));

  expect(screen.getByText('Worse days with dairy')).toBeVisible();
  expect(screen.getByText('Symptom points on the same day')).toBeVisible();
  expect(screen.getByLabelText('With: 4.0')).toBeVisible();
  expect(screen.getByLabelText('Without: 1.0')).toBeVisible();
});

test('the food sheet has the mean points and abnormal movements a day', async () => {
  const daySpecs = repeatDays(3, { tags: ['fried'], types: [7, 7, 6] }, { tags: [], types: [6] });
  await renderApp('/insights', buildDiary(daySpecs));

  await pressButton(/^Fried/);

  expect(screen.getByLabelText('With: 5.0')).toBeVisible();
  expect(screen.getByLabelText('With: 3.0')).toBeVisible();
});

test('the sheet of alcohol offers no test', async () => {
  await renderApp('/insights', TEN_DAY_DIARY);

  await pressButton(/^Alcohol/);

  expect(screen.getByRole('heading', { name: 'Alcohol' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Test this food' })).toBeNull();
});

test('too few days is the only notice', async () => {
  await renderApp('/insights', buildDiary([{ tags: [], types: [4] }]));

  expect(screen.getByText('Too few days to compare yet')).toBeVisible();
  expect(screen.queryByText(/^No food stands out/)).toBeNull();
});

test('an empty diary shows the empty state and the disclaimer', async () => {
  await renderApp('/insights');

  expect(screen.getByText('No entries in the last 30 days')).toBeVisible();
  expect(screen.getByText('Trends only. Not causation, not medical advice.')).toBeVisible();
});

test('a range without check-ins shows the empty state and the abnormal count', async () => {
  await renderApp('/insights', buildDiary([{ types: [7] }, { types: [4] }]));

  expect(screen.getByText('No foods in the last 30 days')).toBeVisible();
  expect(screen.getByText('2 days have an entry, 1 abnormal')).toBeVisible();
});

test('the first check-in replaces the empty state with the not-enough-data notice', async () => {
  await renderApp('/insights', buildDiary([{ types: [4] }]));

  await pressButton('Add today’s foods');
  await pressButton('None of these');

  expect(screen.getByText('Too few days to compare yet')).toBeVisible();
});

test('explains a table in which every day is abnormal', async () => {
  const daySpecs = repeatDays(3, { tags: ['fried'], types: [7] }, { tags: [], types: ['noPoop'] });

  await renderApp('/insights', buildDiary(daySpecs));

  expect(screen.getByText('Every day compared was abnormal')).toBeVisible();
});

test('loads after Retry when the first read fails', async () => {
  const { database } = await renderApp('/', TEN_DAY_DIARY);
  database.runQuery.mockRejectedValueOnce(new Error('read failed'));
  await openTab('Insights');

  await pressButton('Retry');

  expect(screen.getByText('+58')).toBeVisible();
});
