import { screen } from '@testing-library/react-native';

import { buildDiary, repeatDays } from '../support/diaryFactory';
import { buildMovement } from '../support/factories';
import { renderApp, TODAY } from '../support/renderApp';
import { pressControl } from '../support/userActions';

async function renderTrends(diary) {
  await renderApp('/insights', diary);
  await pressControl('radio', 'Trends');
}

test('shows frequency and abnormal days beside the previous period, without check-ins', async () => {
  await renderTrends(
    buildDiary([{ types: [7, 7] }, ...repeatDays(28, {}), { types: [1] }, { types: [4] }]),
  );

  expect(screen.getByLabelText('Per week: 7.0, movements, 14.0 before')).toBeVisible();
  expect(screen.getByLabelText('Abnormal days: 50%, 1 of 2 days, 100% before')).toBeVisible();
});

test('an unlogged previous period has no figure', async () => {
  await renderTrends(buildDiary([{ types: [4] }]));

  expect(screen.getByLabelText('Per week: 7.0, movements, no earlier figure')).toBeVisible();
});

test('each chart has a sentence for screen readers', async () => {
  await renderTrends(buildDiary([{ types: [6, 7, 7] }, { types: [4] }, { types: [3] }]));

  expect(
    screen.getByLabelText('Types 1 or 2 on 0 days, types 3 to 5 on 2 days, types 6 or 7 on 1 day.'),
  ).toBeVisible();
  expect(screen.getByLabelText(/^Movements: 0 of type 1, .* 2 of type 7\.$/)).toBeVisible();
});

test('counts the movements with each symptom', async () => {
  await renderTrends({ entries: [buildMovement(TODAY, { mucus: true })] });

  expect(screen.getByLabelText('Mucus: 1 movement')).toBeVisible();
  expect(screen.getByLabelText('Blood: 0 movements')).toBeVisible();
});

test('a range of no-poop days shows the run and no stool chart', async () => {
  await renderTrends(buildDiary(repeatDays(3, { types: ['noPoop'] })));

  expect(screen.getByLabelText(/^Longest run: 3 days/)).toBeVisible();
  expect(screen.queryByText('Stool type by day')).toBeNull();
});

test('a range with only a check-in shows the empty state', async () => {
  await renderTrends(buildDiary([{ tags: ['fried'] }]));

  expect(screen.getByText('No entries in the last 30 days')).toBeVisible();
});
