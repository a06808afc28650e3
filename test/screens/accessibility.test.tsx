import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { advanceTime, pressButton } from '../support/userActions';

test('a sheet hides the screen behind it from screen readers', async () => {
  await renderApp();

  await pressButton('Normal');

  expect(screen.queryByRole('button', { name: 'Detailed log' })).toBeNull();
  expect(screen.queryByLabelText('History')).toBeNull();
});

test('a sheet moves the focus to its title', async () => {
  const { accessibility } = await renderApp();

  await pressButton('Normal');
  await advanceTime(1000);

  const [focusTarget] = accessibility.moveFocus.mock.lastCall;
  expect(focusTarget.props.children).toBe('What did you eat today?');
});

test('a save is announced', async () => {
  const { accessibility } = await renderApp();

  await pressButton('No poop today');

  expect(accessibility.announceMessage).toHaveBeenCalledWith('Marked as a no-poop day');
});

test('a form error is announced', async () => {
  const { accessibility, database } = await renderApp('/entry/new');
  database.failNextWrite();

  await pressButton('Save');

  expect(accessibility.announceMessage).toHaveBeenCalledWith('Could not save, try again');
});
