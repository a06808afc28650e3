import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createCsvFile } from '@/domain/transfer/csv/createCsvFile';

import { NOW } from '../support/diaryFiles';
import { buildCheckin, buildMovement } from '../support/factories';
import { renderApp, TODAY, YESTERDAY } from '../support/renderApp';
import { pickFile } from '../support/transferActions';
import { flushUpdates, pressButton, pressControl, typeText } from '../support/userActions';

const SIMPLE_CSV = 'Date,Time,Type\n2026-03-02,8:10,4\n2026-03-05,19:30,6';

async function pickCsv(content: string, diary = {}) {
  const services = await renderApp('/settings/backup', diary);
  await pickFile(services, content, 'Import a CSV');
  return services.database.tables;
}

async function chooseOption(rowName: string | RegExp, optionName: string | RegExp) {
  await pressButton(rowName);
  await pressControl('radio', optionName);
}

test('a recognized file goes straight to a preview of its dates, types and first day', async () => {
  await pickCsv(SIMPLE_CSV);

  expect(screen.getByText('2 entries, Mar 2 to Mar 5, 2026')).toBeVisible();
  expect(screen.getByRole('img', { name: /1 of type 4, 0 of type 5, 1 of type 6/ })).toBeVisible();
  expect(screen.getByText('Type 4 · Smooth')).toBeVisible();
});

test('a column, a filter and a value are settled before the import', async () => {
  const tables = await pickCsv('When,Category,Value\n2026-03-02,stool,runny\n2026-03-02,mood,7');

  await chooseOption('Stool type, Choose', /^Value/);
  await chooseOption(/^Only rows where/, /^Category/);
  await pressControl('radio', /^“stool”/);
  await chooseOption('“runny”, Choose', /^Type 6/);
  await pressButton('Continue');
  await pressButton('Import');

  expect(tables.entries).toMatchObject([{ dayKey: '2026-03-02', bristol: 6 }]);
});

test('Continue waits for every open question', async () => {
  await pickCsv('Date,Type\n03/04/2026,5-6');

  expect(screen.getByText('2 things left to choose')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('an unused column can be given a field', async () => {
  const tables = await pickCsv('Date,Type,Remarks\n2026-03-02,4,After tea');

  await pressButton('1 more column in the file');
  await chooseOption('“Remarks”, Not used', 'Notes');
  await pressButton('Continue');
  await pressButton('Import');

  expect(tables.entries).toMatchObject([{ notes: 'After tea' }]);
});

test('a food word can be given tags', async () => {
  const tables = await pickCsv('Date,Type,Foods\n2026-03-02,4,latte');

  await chooseOption(/^Your food lists/, /^Complete/);
  await pressButton(/^“latte”/);
  await pressControl('checkbox', 'Dairy');
  await pressControl('checkbox', 'Caffeine');
  await pressButton('Done');
  await pressButton('Continue');
  await pressButton('Import');

  expect(tables.checkins).toMatchObject([{ tags: ['dairy', 'caffeine'] }]);
});

test('Back from the preview keeps the answers, and the date order can be changed', async () => {
  await pickCsv('Date,Type\n03/04/2026,4');
  await chooseOption('Date order, Choose', /^Day first/);
  await pressButton('Continue');

  await pressButton('Back');
  await chooseOption('Date order, Day first', /^Month first/);
  await pressButton('Continue');

  expect(screen.getByText('1 entry, Mar 4, 2026')).toBeVisible();
});

test('a row that is left out is listed with its number and reason', async () => {
  await pickCsv(`${SIMPLE_CSV}\n2062-03-06,8:00,4`);

  await pressButton('1 row left out, See why');

  expect(screen.getByText('Row 4')).toBeVisible();
  expect(screen.getByText('The date is “2062-03-06”, which is in the future.')).toBeVisible();
});

test('Done closes a file with nothing new, also after its columns were checked', async () => {
  await pickCsv(`Date,Type,Mood\n${YESTERDAY},4,ok`, { entries: [buildMovement(YESTERDAY)] });
  await pressButton('Continue');

  await pressButton('Done');

  expect(screen).toHavePathname('/settings/backup');
});

test('a food that was removed from only one exported row of its day is explained', async () => {
  const diary = {
    entries: [buildMovement(YESTERDAY), buildMovement(YESTERDAY)],
    checkins: [buildCheckin(YESTERDAY, ['spicy', 'dairy'])],
  };

  await pickCsv(createCsvFile(diary, NOW).content.replace('spicy;dairy', 'spicy'), diary);

  expect(screen.getByText('The rows of Jan 8, 2027 list different foods')).toBeVisible();
});

describe('a day that differs', () => {
  const pickCorrection = () =>
    pickCsv(`Date,Time,Type\n${YESTERDAY},8:00,6`, { entries: [buildMovement(YESTERDAY)] });

  test('blocks the import until the user chooses', async () => {
    await pickCorrection();

    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  });

  test('shows both versions, with nothing preselected', async () => {
    await pickCorrection();

    await pressButton('1 day differs from your diary, Choose');

    expect(screen.getByText('Type 4 · Smooth')).toBeVisible();
    expect(screen.getByText('Type 6 · Mushy')).toBeVisible();
    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });

  test('says how many entries the file’s version would remove', async () => {
    await pickCorrection();

    await pressButton(/^1 day differs/);

    expect(screen.getByText(/That removes 1 entry/)).toBeVisible();
  });

  test('takes the file’s version on request', async () => {
    const tables = await pickCorrection();

    await chooseOption(/^1 day differs/, /^Use the file for these days/);
    await pressButton('Continue');
    await pressButton('Import');

    expect(tables.entries).toMatchObject([{ bristol: 6 }]);
  });
});

describe('Undo import', () => {
  const entries = [buildMovement(TODAY)];

  async function completeImport() {
    const tables = await pickCsv(SIMPLE_CSV, { entries });
    await pressButton('Import');
    return tables;
  }

  test('returns the diary from the last step', async () => {
    const tables = await completeImport();

    await pressButton('Undo import');

    expect(tables.entries).toEqual(entries);
    expect(screen.getByText('Import undone')).toBeVisible();
  });

  test('stays available under Back up and restore', async () => {
    const tables = await completeImport();
    await pressButton('Done');

    await pressButton('Undo import');

    expect(tables.entries).toEqual(entries);
  });

  async function navigateTo(href: string) {
    act(() => router.navigate(href));
    await flushUpdates();
  }

  async function logMovement() {
    await navigateTo('/');
    await pressButton(/^Normal/);
    await pressButton('Skip');
  }

  async function addMedicine() {
    await navigateTo('/settings/medicines');
    await pressButton('Add a medicine');
    await typeText('Name', 'Iron');
    await pressButton('Save');
  }

  test.each([
    ['a new entry', logMovement],
    ['a new medicine', addMedicine],
  ])('ends with %s', async (_name, changeDiary) => {
    await completeImport();
    await pressButton('Done');

    await changeDiary();
    await navigateTo('/settings/backup');

    expect(screen.getByRole('button', { name: 'Import a CSV' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Undo import' })).toBeNull();
  });
});
