import { screen } from '@testing-library/react-native';

import { suspendApp } from '../support/deviceEvents';
import { buildMovement, buildNoPoopEntry } from '../support/factories';
import { NOW, renderApp, TODAY, YESTERDAY } from '../support/renderApp';
import { pressButton, pressControl, typeText } from '../support/userActions';

const REPEAT_BUTTON = /^Same as last time/;
const OBSERVATIONS = {
  bristol: 7,
  color: 'yellow',
  pain: 2,
  strain: 1,
  urgency: 3,
  blood: true,
  mucus: true,
};

const MS_PER_HOUR = 3_600_000;

describe('on Home', () => {
  const lastMovement = buildMovement(YESTERDAY, { bristol: 6, urgency: 2, nocturnal: true });

  test('one tap logs what the label shows', async () => {
    const { database } = await renderApp('/', { entries: [lastMovement] });

    await pressButton('Same as last time: Type 6 · Moderate urgency');

    expect(database.tables.entries[1]).toMatchObject({
      occurredAt: NOW,
      bristol: 6,
      urgency: 2,
      nocturnal: false,
    });
  });

  test('Undo removes the copy', async () => {
    const { database } = await renderApp('/', { entries: [lastMovement] });
    await pressButton(REPEAT_BUTTON);

    await pressButton('Undo');

    expect(database.tables.entries).toEqual([lastMovement]);
  });

  test('is absent after a plain normal movement', async () => {
    await renderApp('/', { entries: [lastMovement, buildMovement(TODAY)] });

    expect(screen.queryByRole('button', { name: REPEAT_BUTTON })).toBeNull();
  });

  test('disappears when the movement becomes older than 48 hours', async () => {
    await renderApp('/', { entries: [lastMovement], now: '2027-01-10T07:30:00-08:00' });
    expect(screen.getByRole('button', { name: REPEAT_BUTTON })).toBeVisible();

    await suspendApp(MS_PER_HOUR);

    expect(screen.queryByRole('button', { name: REPEAT_BUTTON })).toBeNull();
  });

  test('repeats a movement that is dated tomorrow after a flight west', async () => {
    const entry = buildMovement('2027-01-10', {
      occurredAt: '2027-01-10T07:30:00+13:00',
      bristol: 2,
    });

    await renderApp('/', { entries: [lastMovement, entry] });

    expect(screen.getByRole('button', { name: 'Same as last time: Type 2' })).toBeVisible();
  });
});

describe('in the form', () => {
  test('three taps repeat the type, color and symptoms of the latest movement', async () => {
    const { database } = await renderApp('/', {
      entries: [
        buildMovement(YESTERDAY, { ...OBSERVATIONS, notes: 'After lunch', durationSec: 300 }),
        buildMovement('2027-01-07', { bristol: 1 }),
      ],
    });

    await pressButton('Detailed log');
    await pressButton(REPEAT_BUTTON);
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

    await pressButton(REPEAT_BUTTON);

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Again');
  });

  test('an entry for a past day repeats the movement before that day', async () => {
    await renderApp('/entry/new?dayKey=2027-01-05', {
      entries: [buildMovement('2027-01-04', { bristol: 2 }), buildMovement(TODAY, { bristol: 7 })],
    });

    await pressButton(REPEAT_BUTTON);

    expect(screen.getByRole('radio', { name: 'Type 2 · Lumpy' })).toBeChecked();
  });

  test('is absent without an earlier movement', async () => {
    await renderApp('/entry/new', { entries: [buildNoPoopEntry(YESTERDAY)] });

    expect(screen.queryByRole('button', { name: REPEAT_BUTTON })).toBeNull();
  });

  test('is absent when a saved entry is edited', async () => {
    const entry = buildMovement(TODAY);

    await renderApp(`/entry/${entry.id}`, {
      entries: [entry, buildMovement(YESTERDAY, OBSERVATIONS)],
    });

    expect(screen.getByRole('button', { name: 'Save' })).toBeVisible();
    expect(screen.queryByRole('button', { name: REPEAT_BUTTON })).toBeNull();
  });

  test('keeps a symptom that the user switched on', async () => {
    await renderApp('/entry/new', { entries: [buildMovement(YESTERDAY, { bristol: 6 })] });
    await pressControl('checkbox', 'Blood');

    await pressButton(REPEAT_BUTTON);

    expect(screen.getByRole('checkbox', { name: 'Blood' })).toBeChecked();
  });
});
