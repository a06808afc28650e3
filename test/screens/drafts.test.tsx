import { screen } from 'expo-router/testing-library';

import { setAppState, suspendApp } from '../support/deviceEvents';
import { CORRECT_PATTERN, enterPattern, renderUnlockedApp } from '../support/patternLock';
import { renderApp, restartApp, YESTERDAY } from '../support/renderApp';
import { flushUpdates, pressButton, pressControl, typeText } from '../support/userActions';

async function endProcessInBackground(services) {
  await setAppState('background');
  await flushUpdates();
  await restartApp(services);
  await setAppState('active');
}

async function typeIntoNewEntry() {
  await pressButton('Detailed log');
  await typeText('Notes', 'Draft');
}

test('a form comes back with its notes after the process ends', async () => {
  const services = await renderApp();
  await typeIntoNewEntry();

  await endProcessInBackground(services);

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Draft');
});

test('the diet sheet comes back with its ticks after the process ends', async () => {
  const services = await renderApp();
  await pressButton('Normal');
  await pressControl('checkbox', 'Spicy');

  await endProcessInBackground(services);

  expect(screen.getByRole('checkbox', { name: 'Spicy' })).toBeChecked();
});

test('the day sheet comes back with its note after the process ends', async () => {
  const services = await renderApp(`/day/${YESTERDAY}`);
  await pressButton('Add symptoms or a note');
  await typeText('Note', 'Exam');

  await endProcessInBackground(services);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Exam');
});

test('the marker sheet comes back with its label after the process ends', async () => {
  const services = await renderApp('/insights');
  await pressControl('radio', 'Trends');
  await pressButton('Mark a change');
  await typeText('What changed?', 'Kiwis');

  await endProcessInBackground(services);

  expect(screen.getByLabelText('What changed?')).toHaveDisplayValue('Kiwis');
});

test('the trial form comes back with its food and portion after the process ends', async () => {
  const services = await renderApp('/trial/new?tagId=dairy');
  await typeText('Usual portion (optional)', 'One glass');

  await endProcessInBackground(services);

  expect(screen.getByRole('radio', { name: 'Dairy' })).toBeChecked();
  expect(screen.getByLabelText('Usual portion (optional)')).toHaveDisplayValue('One glass');
});

describe('with a pattern set', () => {
  beforeEach(async () => {
    const services = await renderUnlockedApp();
    await typeIntoNewEntry();
    await endProcessInBackground(services);
  });

  test('the form is hidden before the unlock', () => {
    expect(screen.queryByLabelText('Notes')).toBeNull();
  });

  test('the form comes back after the unlock', async () => {
    await enterPattern(CORRECT_PATTERN);

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Draft');
  });

  test('an erase removes the form', async () => {
    for (const buttonName of ['Forgot pattern?', 'Continue', 'Erase everything']) {
      await pressButton(buttonName);
    }

    expect(screen).toHavePathname('/');
  });
});

test('a discarded form is deleted from the database', async () => {
  const { database } = await renderApp();
  await typeIntoNewEntry();
  await suspendApp(1000);

  await pressButton('Cancel');
  await pressButton('Discard');

  expect(database.tables.drafts).toBeNull();
});

test('an edit comes back with its notes although Undo has removed its entry', async () => {
  const services = await renderApp();
  await pressButton('Normal');
  await pressButton('Skip');
  await pressButton(/^Type 4 · Smooth/);
  await pressButton('Undo');
  await typeText('Notes', 'Draft');

  await endProcessInBackground(services);

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Draft');
});
