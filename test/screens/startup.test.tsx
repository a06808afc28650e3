import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/services';
import { buildMovement } from '../support/factories';
import { renderApp, TODAY } from '../support/renderApp';
import { pressButton } from '../support/userActions';

describe('a database that fails to open', () => {
  function renderWithOpenFailure() {
    const services = createFakeServices();
    services.database.openDatabase.mockRejectedValueOnce(new Error('open failed'));
    return renderApp('/', { services, entries: [buildMovement(TODAY)] });
  }

  test('opens with its entries after Retry', async () => {
    await renderWithOpenFailure();
    expect(screen.getByText('Could not open your diary')).toBeVisible();

    await pressButton('Retry');

    expect(screen.getByText('1 movement, 0 abnormal in the last 7 days')).toBeVisible();
  });

  test('is not erased after one confirmation', async () => {
    const { database } = await renderWithOpenFailure();

    await pressButton('Erase all data');
    await pressButton('Continue');
    await pressButton('Cancel');

    expect(database.tables.entries).toHaveLength(1);
  });

  test('is erased after two confirmations', async () => {
    await renderWithOpenFailure();

    await pressButton('Erase all data');
    await pressButton('Continue');
    await pressButton('Erase everything');

    expect(screen.getByText('Welcome to Fennel')).toBeVisible();
  });
});

test('a database from a newer version asks for an update and offers no erase', async () => {
  const services = createFakeServices();
  services.database.openDatabase.mockResolvedValue('newerVersion');

  await renderApp('/', { services });

  expect(
    screen.getByText('This diary was saved by a newer Fennel. Update the app to open it.'),
  ).toBeVisible();
  expect(screen.queryByRole('button')).toBeNull();
});

test('an unknown link opens Home', async () => {
  await renderApp('/unknown/path');

  expect(screen.getByRole('heading', { name: 'Today' })).toBeVisible();
});

test('the diary opens although cached files cannot be deleted', async () => {
  const services = createFakeServices();
  services.files.deleteCachedFiles.mockImplementation(() => {
    throw new Error('delete failed');
  });

  await renderApp('/', { services });

  expect(screen.getByRole('heading', { name: 'Today' })).toBeVisible();
  expect(screen.getByText('Could not clear earlier exports')).toBeVisible();
});
