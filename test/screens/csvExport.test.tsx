import { screen } from '@testing-library/react-native';
import { parse } from 'papaparse';

import { suspendApp } from '../support/deviceEvents';
import {
  buildCheckin,
  buildDayRecord,
  buildMovement,
  buildNoPoopEntry,
} from '../support/factories';
import { renderUnlockedApp } from '../support/patternLock';
import { renderApp, TODAY, YESTERDAY } from '../support/renderApp';
import { blockDatabase } from '../support/transferActions';
import { flushUpdates, openTab, pressButton } from '../support/userActions';

const diary = { entries: [buildMovement(TODAY)] };

test('acceptance 12: Export CSV shares a file whose rows match the entries and tags', async () => {
  const { files } = await renderApp('/settings', {
    entries: [
      buildMovement(TODAY, { bristol: 6, notes: 'Tea, "strong"\nthen toast 🍞' }),
      buildNoPoopEntry(YESTERDAY, { notes: '=1+1' }),
    ],
    checkins: [buildCheckin(TODAY, ['spicy', 'dairy'])],
  });

  await pressButton('Export CSV');

  const [{ fileName, text }] = files.shareText.mock.lastCall;
  expect(fileName).toBe('fennel-2027-01-09.csv');
  expect(parse(text, { header: true, skipEmptyLines: true }).data).toMatchObject([
    { dayKey: '2027-01-08', kind: 'no_poop', notes: "'=1+1", tags: '' },
    {
      dayKey: '2027-01-09',
      bristol: '6',
      notes: 'Tea, "strong"\nthen toast 🍞',
      tags: 'spicy;dairy',
    },
  ]);
});

test('an empty diary gets a warning before anything is shared', async () => {
  const { files } = await renderApp('/settings');

  await pressButton('Export CSV');

  expect(screen.getByText('No entries to export')).toBeVisible();
  expect(files.shareText).not.toHaveBeenCalled();
});

test('Export anyway shares only the header', async () => {
  const { files } = await renderApp('/settings');
  await pressButton('Export CSV');

  await pressButton('Export anyway');

  expect(files.shareText.mock.lastCall[0].text).toMatch(/^\ufeffid,kind,.*\r\n$/);
});

test('a press on the busy row does not export twice', async () => {
  const services = await renderApp('/settings', diary);
  const unblockDatabase = blockDatabase(services);
  await pressButton('Export CSV');

  await pressButton('Export CSV, Preparing…');
  unblockDatabase();
  await flushUpdates();

  expect(services.files.shareText).toHaveBeenCalledTimes(1);
});

test('unavailable sharing is reported', async () => {
  const { files } = await renderApp('/settings', diary);
  files.shareText.mockResolvedValueOnce('unavailable');

  await pressButton('Export CSV');

  expect(screen.getByText('Sharing isn’t available on this phone')).toBeVisible();
});

test('a failed file write is reported', async () => {
  const { files } = await renderApp('/settings', diary);
  files.shareText.mockRejectedValueOnce(new Error('ENOSPC'));

  await pressButton('Export CSV');

  expect(screen.getByText('Could not create the file, try again')).toBeVisible();
});

test('the share sheet does not open above the lock screen', async () => {
  const services = await renderUnlockedApp(diary);
  await openTab('Settings');
  const unblockDatabase = blockDatabase(services);
  await pressButton('Export CSV');

  await suspendApp(61_000);
  unblockDatabase();
  await flushUpdates();

  expect(services.files.shareText).not.toHaveBeenCalled();
});

test('Export days shares a diary that has only a day record', async () => {
  const dayRecords = [buildDayRecord(YESTERDAY, { bellyPain: 2 })];
  const { files } = await renderApp('/settings', { dayRecords });

  await pressButton('Export days');

  const [{ fileName, text }] = files.shareText.mock.lastCall;
  expect(fileName).toBe('fennel-days-2027-01-09.csv');
  expect(parse(text, { header: true, skipEmptyLines: true }).data).toMatchObject([
    { day: '2027-01-08', bellyPain: '2' },
    { day: '2027-01-09', bellyPain: '' },
  ]);
});

test('Export days warns of an empty diary', async () => {
  await renderApp('/settings');

  await pressButton('Export days');

  expect(screen.getByText('No days to export')).toBeVisible();
});
