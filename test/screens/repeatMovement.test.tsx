import { screen } from '@testing-library/react-native';

import { buildMovement, buildNoPoopEntry } from '../support/factories';
import { renderApp, TODAY, YESTERDAY } from '../support/renderApp';
import { pressButton, typeText } from '../support/userActions';

const OBSERVATIONS = {
  bristol: 7,
  color: 'yellow',
  pain: 2,
  strain: 1,
  urgency: 3,
  blood: true,
  mucus: true,
};

test('three taps repeat the type, color and symptoms of the latest movement', async () => {
  const { database } = await renderApp('/', {
    entries: [
      buildMovement(YESTERDAY, { ...OBSERVATIONS, notes: 'After lunch', durationSec: 300 }),
      buildMovement('2027-01-07', { bristol: 1 }),
    ],
  });

  await pressButton('Detailed log');
  await pressButton('Same as last time');
  await pressButton('Save');

  expect(database.tables.entries[2]).toMatchObject({
    ...OBSERVATIONS,
    occurredAt: expect.stringMatching(/^2027-01-09T13:15/),
    notes: '',
    durationSec: null,
  });
});

test('keeps the typed notes', async () => {
  await renderApp('/entry/new', { entries: [buildMovement(YESTERDAY, OBSERVATIONS)] });
  await typeText('Notes', 'Again');

  await pressButton('Same as last time');

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Again');
});

test('an entry for a past day repeats the movement before that day', async () => {
  await renderApp('/history?dayKey=2027-01-05', {
    entries: [buildMovement('2027-01-04', { bristol: 2 }), buildMovement(TODAY, { bristol: 7 })],
  });
  await pressButton('Add entry');

  await pressButton('Same as last time');

  expect(screen.getByRole('radio', { name: 'Type 2 · Lumpy' })).toBeChecked();
});

test('is absent without an earlier movement', async () => {
  await renderApp('/entry/new', { entries: [buildNoPoopEntry(YESTERDAY)] });

  expect(screen.queryByRole('button', { name: 'Same as last time' })).toBeNull();
});

test('is absent when a saved entry is edited', async () => {
  const entry = buildMovement(TODAY);

  await renderApp(`/entry/${entry.id}`, { entries: [entry, buildMovement(YESTERDAY)] });

  expect(screen.getByRole('button', { name: 'Save' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Same as last time' })).toBeNull();
});
