import { screen } from '@testing-library/react-native';

import { buildDayRecord, buildMovement, buildNoPoopEntry } from '../support/factories';
import { renderApp, TODAY, YESTERDAY } from '../support/renderApp';
import { pressButton } from '../support/userActions';

test('the first launch shows the welcome card', async () => {
  await renderApp();

  expect(screen.getByText('Welcome to Fennel')).toBeVisible();
  expect(screen.getByText('No entries in the last 7 days')).toBeVisible();
});

test('a diary with only old entries has no welcome card', async () => {
  await renderApp('/', { entries: [buildMovement('2026-06-01')] });

  expect(screen.getByText('No entries in the last 7 days')).toBeVisible();
  expect(screen.queryByText('Welcome to Fennel')).toBeNull();
});

test('acceptance 5: the summary of 7 logged days reports the 2 abnormal ones', async () => {
  const entries = [4, 4, 7, 4, 1, 4, 4].map((bristol, index) =>
    buildMovement(`2027-01-0${index + 3}`, { bristol }),
  );

  await renderApp('/', { entries });

  expect(screen.getByText('7 movements, 2 abnormal in the last 7 days')).toBeVisible();
});

test('the week strip names the status of each day', async () => {
  await renderApp('/', {
    entries: [buildNoPoopEntry('2027-01-08'), buildMovement('2027-01-07', { bristol: 7 })],
  });

  expect(screen.getByLabelText('Today: Not logged')).toBeVisible();
  expect(screen.getByLabelText('Yesterday: No poop')).toBeVisible();
  expect(screen.getByLabelText('Thursday, January 7: Abnormal')).toBeVisible();
});

test('a tile gives the degree and the count of an abnormal day', async () => {
  const entries = Array.from({ length: 8 }, () => buildMovement(YESTERDAY, { bristol: 7 }));

  await renderApp('/', { entries });

  expect(screen.getByLabelText('Yesterday: Abnormal, high degree, 8 movements')).toBeVisible();
});

test('a tile opens its day', async () => {
  await renderApp();

  await pressButton('Thursday, January 7: Not logged');

  expect(screen).toHavePathname('/day/2027-01-07');
});

test('a one-tap log renders no other tile and no earlier row again', async () => {
  await renderApp('/', {
    entries: [buildMovement(TODAY, { bristol: 3 }), buildMovement(YESTERDAY)],
    settings: { foodPromptMode: 'daily' },
  });
  // A render creates new props objects, so unchanged identities prove that none happened.
  const listProps = () =>
    screen
      .getAllByRole('button', { name: /^(Yesterday:|Type 3 · Cracked)/ })
      .map((button) => button.props);
  const propsBeforeLog = listProps();

  await pressButton('Normal');

  expect(listProps().map((props) => propsBeforeLog.includes(props))).toEqual([true, true]);
});

test('a row shows the text of a note that starts with blank lines', async () => {
  await renderApp('/', { entries: [buildMovement(TODAY, { notes: '\n\n\nAfter lunch' })] });

  expect(screen.getByText(/After lunch/).props.children).toBe('After lunch');
});

test('a row shows no time if the time is unknown', async () => {
  await renderApp('/', { entries: [buildMovement(TODAY, { bristol: 7, timeUnknown: true })] });

  expect(screen.getByRole('button', { name: 'Type 7 · Liquid, Abnormal' })).not.toHaveTextContent(
    /8:00/,
  );
});

describe('the warning note', () => {
  test('appears after an entry with blood', async () => {
    await renderApp('/', { entries: [buildMovement(TODAY, { blood: true })] });

    expect(screen.getByText(/Get emergency help for heavy bleeding/)).toBeVisible();
  });

  test('appears after severe belly pain without a movement', async () => {
    await renderApp('/', { dayRecords: [buildDayRecord(TODAY, { bellyPain: 3 })] });

    expect(screen.getByText('Worth keeping an eye on')).toBeVisible();
  });

  test('counts repeated bleeding above the entries', async () => {
    const entries = ['2027-01-04', '2027-01-06', TODAY].map((dayKey) =>
      buildMovement(dayKey, { blood: true }),
    );

    await renderApp('/', { entries });

    expect(screen.root).toHaveTextContent(/Blood on 3 of the last 7 days.*Today · 1 movement/);
  });
});
