import { fireEvent, screen } from '@testing-library/react-native';

import { buildDayRecord, buildMedicine } from '../support/factories';
import { renderApp, YESTERDAY } from '../support/renderApp';
import { flushUpdates, pressButton, pressControl, typeText } from '../support/userActions';

async function openDaySheet(records = {}) {
  const services = await renderApp(`/day/${YESTERDAY}`, records);
  await pressButton(/^(Add|Edit) symptoms/);
  return services;
}

async function pressBellyPain(name: string) {
  fireEvent.press(screen.getAllByRole('radio', { name })[0]);
  await flushUpdates();
}

async function typeMedicineName(name: string) {
  await pressButton('Add a medicine');
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await flushUpdates();
}

test('saves a level, a factor and a note', async () => {
  const { database } = await openDaySheet();

  await pressBellyPain('Mild');
  await pressControl('checkbox', 'Stress');
  await typeText('Note', 'Exam');
  await pressButton('Save');

  expect(database.tables.dayRecords).toMatchObject([
    { dayKey: YESTERDAY, bellyPain: 1, bloating: null, factors: ['stress'], note: 'Exam' },
  ]);
});

test('the message after a save names the day', async () => {
  await openDaySheet();

  await pressControl('checkbox', 'Stress');
  await pressButton('Save');

  expect(screen.getByText('Day saved · Yesterday')).toBeVisible();
});

test('pressing the only selected level again deletes the record', async () => {
  const { database } = await openDaySheet({
    dayRecords: [buildDayRecord(YESTERDAY, { bellyPain: 1 })],
  });

  await pressBellyPain('Mild');
  await pressButton('Save');

  expect(database.tables.dayRecords).toEqual([]);
});

test('a stored note over 500 characters can be extended', async () => {
  const note = 'a'.repeat(700);
  const { database } = await openDaySheet({ dayRecords: [buildDayRecord(YESTERDAY, { note })] });

  await typeText('Note', 'b');
  await pressButton('Save');

  expect(database.tables.dayRecords).toMatchObject([{ note: `${note}b` }]);
});

test('keeps the note when the write fails', async () => {
  const { database } = await openDaySheet();
  await typeText('Note', 'Exam');
  database.failNextWrite();

  await pressButton('Save');

  expect(screen.getByText('Could not save, try again')).toBeVisible();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Exam');
});

test('Cancel asks about unsaved changes', async () => {
  await openDaySheet();
  await pressControl('checkbox', 'Stress');

  await pressButton('Cancel');

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});

test('bleeding brings up the warning note', async () => {
  await openDaySheet();

  await pressControl('checkbox', 'Bleeding without a movement');

  expect(screen.getByText('Worth keeping an eye on')).toBeVisible();
});

describe('medicines', () => {
  test('an added medicine is ticked', async () => {
    await openDaySheet();
    await typeMedicineName('Iron');

    await pressButton('Add to list');

    expect(screen.getByRole('checkbox', { name: 'Iron' })).toBeChecked();
  });

  test('a duplicate name gets a message', async () => {
    await openDaySheet({ medicines: [buildMedicine('Iron')] });
    await typeMedicineName('iron');

    await pressButton('Add to list');

    expect(screen.getByText('Iron is already in your list.')).toBeVisible();
  });

  test('Save includes a name that is typed but not added', async () => {
    const { database } = await openDaySheet();
    await typeMedicineName('Iron');

    await pressButton('Save');

    const { medicines, dayRecords } = database.tables;
    expect(medicines).toMatchObject([{ name: 'Iron' }]);
    expect(dayRecords).toMatchObject([{ medicineIds: [medicines[0].id] }]);
  });

  test('Save keeps the sheet open while the typed name is too long', async () => {
    await openDaySheet();
    await typeMedicineName('a'.repeat(41));

    await pressButton('Save');

    expect(screen.getByText('Shorten the medicine’s name to 40 characters')).toBeVisible();
  });

  test('an archived medicine is offered only on a day that has it', async () => {
    const medicines = ['Iron', 'Senna'].map((name) => buildMedicine(name, { archived: true }));

    await openDaySheet({
      medicines,
      dayRecords: [buildDayRecord(YESTERDAY, { medicineIds: [medicines[0].id] })],
    });

    expect(screen.getByRole('checkbox', { name: 'Iron' })).toBeChecked();
    expect(screen.queryByRole('checkbox', { name: 'Senna' })).toBeNull();
  });
});
