import { screen } from '@testing-library/react-native';

import { setAppState, suspendApp } from '../support/deviceEvents';
import { buildMovement } from '../support/factories';
import {
  CORRECT_PATTERN,
  enterPattern,
  renderLockedApp,
  renderUnlockedApp,
  WRONG_PATTERN,
} from '../support/patternLock';
import { renderApp, TODAY } from '../support/renderApp';
import { advanceTime, pressButton, openTab, pressControl, typeText } from '../support/userActions';

const LOCK_PROMPT = 'Draw your pattern to unlock';

test('acceptance 11: a new pattern locks the app after 60 s away', async () => {
  await renderApp('/settings/pattern-lock');
  await enterPattern(CORRECT_PATTERN);
  await enterPattern(CORRECT_PATTERN);

  await suspendApp(61_000);

  expect(screen.getByText(LOCK_PROMPT)).toBeVisible();
});

test('acceptance 11: 5 wrong tries start a 30 s wait', async () => {
  await renderLockedApp();

  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
    await enterPattern(WRONG_PATTERN);
  }

  expect(screen.getByText('Too many tries. Try again in 30 s')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Row 1, column 1' })).toBeDisabled();
});

test('two absences of 59 s each do not lock', async () => {
  await renderUnlockedApp();

  await suspendApp(59_000);
  await suspendApp(59_000);

  expect(screen.getByRole('heading', { name: 'Today' })).toBeVisible();
});

test('the absence is measured from the first background event', async () => {
  await renderUnlockedApp();
  await setAppState('background');
  jest.setSystemTime(Date.now() + 40_000);

  await suspendApp(40_000);

  expect(screen.getByText(LOCK_PROMPT)).toBeVisible();
});

test('a clock set back while away locks', async () => {
  await renderUnlockedApp();

  await suspendApp(-1000);

  expect(screen.getByText(LOCK_PROMPT)).toBeVisible();
});

test('an app without a pattern never locks', async () => {
  await renderApp();

  await suspendApp(3_600_000);

  expect(screen.getByRole('heading', { name: 'Today' })).toBeVisible();
});

test('Lock now locks', async () => {
  await renderUnlockedApp();

  await pressButton('Lock now');

  expect(screen.getByText(LOCK_PROMPT)).toBeVisible();
});

test.each([
  [59_000, 0],
  [60_000, 1],
])('an absence of %i ms dismisses the share sheet %i times', async (durationMs, expectedCount) => {
  const { screenPrivacy } = await renderUnlockedApp();

  await suspendApp(durationMs);

  expect(screenPrivacy.dismissShareSheet).toHaveBeenCalledTimes(expectedCount);
});

test('an inactive app is covered', async () => {
  await renderUnlockedApp();

  await setAppState('inactive');

  expect(screen.getByLabelText('Fennel is hidden')).toBeVisible();
});

test('the cover outlasts the removal of the private screens', async () => {
  await renderUnlockedApp();

  await suspendApp(61_000);
  expect(screen.getByLabelText('Fennel is hidden')).toBeVisible();
  await advanceTime(400);

  expect(screen.queryByLabelText('Fennel is hidden')).toBeNull();
});

describe('after a relock', () => {
  async function relockAndUnlock() {
    await suspendApp(61_000);
    await enterPattern(CORRECT_PATTERN);
  }

  test('the app opens on Home', async () => {
    await renderUnlockedApp();
    await openTab('Settings');
    await pressButton('About');

    await relockAndUnlock();

    expect(screen).toHavePathname('/');
  });

  test('a new entry keeps its notes', async () => {
    await renderUnlockedApp();
    await pressButton('Detailed log');
    await typeText('Notes', 'Draft');

    await relockAndUnlock();

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Draft');
  });

  test('an unsaved edit can still be saved', async () => {
    const entry = buildMovement(TODAY);
    const { database } = await renderUnlockedApp({ entries: [entry] });
    await pressButton(/^Type 4 · Smooth/);
    await pressControl('checkbox', 'Mucus');

    await relockAndUnlock();
    await pressButton('Save');

    expect(database.tables.entries).toMatchObject([{ id: entry.id, mucus: true }]);
  });

  test('a cancelled form does not reopen', async () => {
    await renderUnlockedApp();
    await pressButton('Detailed log');
    await pressButton('Cancel');

    await relockAndUnlock();

    expect(screen).toHavePathname('/');
  });

  test('the diet sheet keeps its ticks', async () => {
    await renderUnlockedApp();
    await pressButton('Normal');
    await pressControl('checkbox', 'Spicy');

    await relockAndUnlock();

    expect(screen.getByRole('checkbox', { name: 'Spicy' })).toBeChecked();
  });
});
