import * as fc from 'fast-check';

import { InvalidFileError } from '@/domain/transfer/invalidFile';

import {
  createDiaryDatabase,
  importFile,
  readSortedDiary,
  sortDiary,
} from '../support/diaryDatabase';
import { readFixture } from '../support/diaryFiles';

const PARAMETERS = { seed: 20270109, numRuns: 300 };

const COLUMN_NAMES =
  'id kind time am/pm count color pain blood bloodAmount bloating notes foods minutes durationSec timeUnknown updatedAt mood'.split(
    ' ',
  );
const DATES = [
  '2026-03-25',
  '25/03/26',
  '2026-03-08T02:30:00Z',
  '46086.5',
  '2026-03-25 7pm',
  '',
  '0000-01-01',
];
const TYPES = ['4', '7', 'none', '0', '', '9'];
const VALUES = [
  '',
  '',
  '',
  '0',
  '1',
  '3',
  '11',
  'yes',
  'no',
  'PM',
  '7:30',
  'red',
  'streaks',
  'dairy',
  'movement',
  'no_poop',
  '__proto__',
  '\0',
  '"',
  '"a\nb"',
  '9'.repeat(30),
  '😣'.repeat(501),
];

const cellArbitrary = fc.oneof(
  { weight: 9, arbitrary: fc.constantFrom(...VALUES) },
  fc.string({ unit: 'binary' }),
);

const tableArbitrary = fc.shuffledSubarray(COLUMN_NAMES, { maxLength: 4 }).chain((names) => {
  const row = fc.tuple(
    fc.constantFrom(...DATES),
    fc.constantFrom(...TYPES),
    ...names.map(() => cellArbitrary),
  );
  return fc
    .array(row, { minLength: 1 })
    .map((rows) => [['date', 'type', ...names], ...rows].join('\n'));
});

/** Replaces a short part of a fixture. */
const corruptFixtureArbitrary = fc
  .tuple(
    fc.constantFrom('export-v1.csv', 'export-v2.csv', 'backup-v2.json').map(readFixture),
    fc.nat(),
    fc.nat(8),
    cellArbitrary,
  )
  .map(([text, position, length, replacement]) => {
    const offset = 1 + (position % text.length);
    return text.slice(0, offset) + replacement + text.slice(offset + length);
  });

test.each([
  ['a random table', tableArbitrary],
  ['a damaged fixture', corruptFixtureArbitrary],
])('%s is refused, or stored exactly as it was read', async (_name, contentArbitrary) => {
  const property = fc.asyncProperty(contentArbitrary, async (content) => {
    const database = await createDiaryDatabase();

    const outcome = await importFile(database, content, { answers: { emptyDates: 'yes' } }).catch(
      (error) => error,
    );

    const isRefused = outcome instanceof InvalidFileError;
    if (!isRefused && !outcome.change) {
      throw outcome;
    }
    expect(await readSortedDiary(database)).toEqual(
      sortDiary(isRefused ? {} : outcome.change.after),
    );
  });

  await fc.assert(property, PARAMETERS);
});
