import { fireEvent, screen } from '@testing-library/react-native';

import { suspendApp } from '../support/deviceEvents';
import { NOW, renderApp, restartApp } from '../support/renderApp';
import { advanceTime, pressButton } from '../support/userActions';

async function startTimer() {
  const services = await renderApp('/timer');
  await pressButton('Start');
  return services;
}

/** Sets the clock to `elapsedSec` after NOW, the second in which the timer started. */
function skipToElapsedTime(elapsedSec: number) {
  return suspendApp(Date.parse(NOW) + elapsedSec * 1000 - Date.now());
}

async function stopTimerAfter(elapsedSec: number) {
  const services = await startTimer();
  await skipToElapsedTime(elapsedSec);
  await pressButton('Stop');
  return services;
}

test('the counter advances every second', async () => {
  await startTimer();

  await advanceTime(3000);

  expect(screen.getByRole('timer')).toHaveTextContent('00:03');
});

test('a tick renders nothing outside the counter', async () => {
  await startTimer();
  // A render creates new props objects, so unchanged identities prove that none happened.
  const propsBeforeTick = screen.getAllByRole('button').map((button) => button.props);

  await advanceTime(1000);

  const renderedButtons = screen
    .getAllByRole('button')
    .filter((button) => !propsBeforeTick.includes(button.props));
  expect(renderedButtons).toHaveLength(0);
});

test('Home shows a timer that kept running through process death', async () => {
  const services = await startTimer();
  await skipToElapsedTime(272);

  await restartApp(services);

  expect(screen.getByRole('button', { name: 'Toilet timer, Running · 04:32' })).toBeVisible();
});

test('a stopped timer keeps its time through process death', async () => {
  const services = await stopTimerAfter(272);
  await skipToElapsedTime(7200);

  await restartApp(services);

  expect(screen.getByRole('button', { name: 'Toilet timer, Stopped · 04:32' })).toBeVisible();
});

test('Save as log stores the start time and the duration', async () => {
  const { database } = await stopTimerAfter(272);

  await pressButton('Save as log');
  await pressButton('Save');

  expect(database.tables.entries).toMatchObject([{ occurredAt: NOW, durationSec: 272 }]);
});

test('saving the log clears the timer', async () => {
  const { database } = await stopTimerAfter(272);

  await pressButton('Save as log');
  await pressButton('Save');

  expect(database.tables.timerSession).toBeNull();
});

test('Undo of the saved log brings the stopped timer back', async () => {
  await stopTimerAfter(272);
  await pressButton('Save as log');
  await pressButton('Save');

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: 'Toilet timer, Stopped · 04:32' })).toBeVisible();
});

describe('when clearing the timer fails after the entry is written', () => {
  async function failToSaveLog() {
    const { database } = await stopTimerAfter(272);
    await pressButton('Save as log');
    database.failNextWrite({ skipCount: 1 });
    await pressButton('Save');
    return database;
  }

  test('the entry is rolled back and the timer stays', async () => {
    const database = await failToSaveLog();

    expect(screen.getByText('Could not save, try again')).toBeVisible();
    expect(database.tables).toMatchObject({ entries: [], timerSession: { running: false } });
  });

  test('a retry saves one entry', async () => {
    const database = await failToSaveLog();

    await pressButton('Save');

    expect(database.tables).toMatchObject({ entries: [{ durationSec: 272 }], timerSession: null });
  });
});

test('the form can clear the duration', async () => {
  const { database } = await stopTimerAfter(272);
  await pressButton('Save as log');

  fireEvent.changeText(screen.getByLabelText('Duration, minutes'), '');
  fireEvent.changeText(screen.getByLabelText('Duration, seconds'), '');
  await pressButton('Save');

  expect(database.tables.entries).toMatchObject([{ durationSec: null }]);
});

test('cancelling the form keeps the stopped timer', async () => {
  await stopTimerAfter(272);

  await pressButton('Save as log');
  await pressButton('Cancel');

  expect(screen.getByRole('button', { name: 'Toilet timer, Stopped · 04:32' })).toBeVisible();
});

test('Discard clears the timer without an entry', async () => {
  const { database } = await stopTimerAfter(272);

  await pressButton('Discard');

  expect(database.tables).toMatchObject({ timerSession: null, entries: [] });
});

test('a timer past 60 minutes stops at 60:00 and prompts', async () => {
  await startTimer();

  await skipToElapsedTime(4000);

  expect(screen.getByRole('timer')).toHaveTextContent('60:00');
  expect(screen.getByRole('button', { name: 'Save as log' })).toBeVisible();
});

test('a timer that passed 60 minutes prompts at the next launch', async () => {
  const services = await startTimer();
  jest.setSystemTime(Date.now() + 7_200_000);

  await restartApp(services);

  expect(screen.getByText('The timer stopped after 60 minutes')).toBeVisible();
});

test('a failed write does not start the timer', async () => {
  const { database } = await renderApp('/timer');
  database.failNextWrite();

  await pressButton('Start');

  expect(screen.getByText('Could not save, try again')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Start' })).toBeVisible();
});

test('a double tap on Start does not stop the timer', async () => {
  const { database } = await startTimer();

  await pressButton('Stop');

  expect(database.tables.timerSession.running).toBe(true);
});

test('a timer from another day shows its date', async () => {
  await startTimer();

  await skipToElapsedTime(24 * 3600);

  expect(screen.getByText(/^Started Jan 9 at 1:15\sPM$/)).toBeOnTheScreen();
});
