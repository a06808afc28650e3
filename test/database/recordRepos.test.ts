import { writeRecords } from '@/usecases/diaryRecords';

import { DATABASE_FACTORIES, readSortedDiary } from '../support/diaryDatabase';
import { buildCheckin, buildMovement, buildNoPoopEntry } from '../support/factories';
import { VERSION_2_DIARY } from '../support/fixtureDiary';

const JANUARY = { firstDayKey: '2027-01-01', lastDayKey: '2027-01-31' };

describe.each(DATABASE_FACTORIES)('%s', (_name, createDatabase) => {
  let database;

  beforeEach(async () => {
    database = createDatabase();
    await database.openDatabase();
  });

  const writeEntries = (...entries) =>
    database.runTransaction((repos) => repos.entries.saveAll(entries));
  const listEntries = (range = JANUARY) =>
    database.runQuery((repos) => repos.entries.listInRange(range));
  const writeCheckins = (...checkins) =>
    database.runTransaction((repos) => repos.checkins.saveAll(checkins));
  const listCheckins = () => database.runQuery((repos) => repos.checkins.listInRange(JANUARY));

  describe('EntryRepo', () => {
    test('returns every field of a saved entry', async () => {
      const entry = buildMovement('2027-01-09', {
        bristol: 6,
        color: 'pale',
        pain: 1,
        strain: 2,
        urgency: 3,
        blood: true,
        mucus: true,
        notes: 'After lunch',
        durationSec: 272,
      });

      await writeEntries(entry);

      expect(
        await database.runQuery((repos) => repos.entries.listByKeys([entry.id, 'unknown'])),
      ).toEqual([entry]);
    });

    test.each(["'); DROP TABLE entries; --", '{"a": 1}', '007', 'null', '辛い 🌶️\r\n"x"\\'])(
      'stores the note %j as text',
      async (notes) => {
        await writeEntries(buildMovement('2027-01-09', { notes }));

        expect(await listEntries()).toMatchObject([{ notes }]);
      },
    );

    test('updates the entry with the same id', async () => {
      const entry = buildMovement('2027-01-09');
      await writeEntries(entry);

      await writeEntries({ ...entry, bristol: 7 });

      expect(await listEntries()).toEqual([{ ...entry, bristol: 7 }]);
    });

    test('saves more entries than one batch holds', async () => {
      await writeEntries(...Array.from({ length: 2001 }, () => buildMovement('2027-01-09')));

      expect(await listEntries()).toHaveLength(2001);
    });

    test('includes both bounds of a range', async () => {
      await writeEntries(...['01', '02', '03', '04'].map((day) => buildMovement(`2027-01-${day}`)));

      const entries = await listEntries({ firstDayKey: '2027-01-02', lastDayKey: '2027-01-03' });

      expect(entries.map((entry) => entry.dayKey).sort()).toEqual(['2027-01-02', '2027-01-03']);
    });

    test('finds the first day with an entry', async () => {
      await writeEntries(buildMovement('2027-01-09'), buildNoPoopEntry('2027-01-03'));

      expect(await database.runQuery((repos) => repos.entries.findFirstDayKey())).toBe(
        '2027-01-03',
      );
    });

    test('finds the last day with a movement before a day', async () => {
      await writeEntries(
        buildMovement('2027-01-01'),
        buildMovement('2027-01-02'),
        buildNoPoopEntry('2027-01-03'),
        buildMovement('2027-01-04'),
      );

      expect(
        await database.runQuery((repos) => repos.entries.findLastMovementDayKey('2027-01-04')),
      ).toBe('2027-01-02');
    });

    test('the symptom groups hold each entry of the range once', async () => {
      const symptoms = {
        bristol: 7,
        color: 'red',
        pain: 1,
        strain: 2,
        urgency: 3,
        blood: true,
        mucus: false,
        accident: true,
      };
      await writeEntries(
        ...['2027-01-02', '2027-01-02', '2027-02-01'].map((dayKey) =>
          buildMovement(dayKey, symptoms),
        ),
        buildNoPoopEntry('2027-01-03'),
      );

      const groups = await database.runQuery((repos) => repos.entries.listSymptomGroups(JANUARY));

      const rows = groups.flatMap((group) =>
        group.dayKeys.map((dayKey) => [dayKey, group.symptoms]),
      );
      expect(rows.toSorted(([left], [right]) => left.localeCompare(right))).toMatchObject([
        ['2027-01-02', symptoms],
        ['2027-01-02', symptoms],
        ['2027-01-03', { bristol: null, blood: false }],
      ]);
    });

    test('lists distinct days before the cursor, newest first', async () => {
      await writeEntries(
        ...['01', '02', '03', '03', '04'].map((day) => buildMovement(`2027-01-${day}`)),
      );

      const dayKeys = await database.runQuery((repos) =>
        repos.entries.listDayKeys({ beforeDayKey: '2027-01-04', limit: 2 }),
      );

      expect(dayKeys).toEqual(['2027-01-03', '2027-01-02']);
    });

    test('deletes only the given ids', async () => {
      const [deletedEntry, retainedEntry] = [
        buildMovement('2027-01-09'),
        buildMovement('2027-01-09'),
      ];
      await writeEntries(deletedEntry, retainedEntry);

      await database.runTransaction((repos) => repos.entries.deleteByKeys([deletedEntry.id]));

      expect(await listEntries()).toEqual([retainedEntry]);
    });

    test('rejects a second no-poop entry on one day', async () => {
      await writeEntries(buildNoPoopEntry('2027-01-09'));

      await expect(writeEntries(buildNoPoopEntry('2027-01-09'))).rejects.toThrow('UNIQUE');
    });
  });

  describe('CheckinRepo', () => {
    test('replaces the tags of the same day', async () => {
      await writeCheckins(buildCheckin('2027-01-09', ['spicy']));

      await writeCheckins(buildCheckin('2027-01-09', ['fried', 'dairy']));

      expect(await listCheckins()).toEqual([buildCheckin('2027-01-09', ['fried', 'dairy'])]);
    });

    test('stores a check-in without tags', async () => {
      await writeCheckins(buildCheckin('2027-01-09', []));

      expect(await listCheckins()).toMatchObject([{ tags: [] }]);
    });

    test('starts at the newest day when the cursor is null', async () => {
      await writeCheckins(buildCheckin('2027-01-08'), buildCheckin('2027-01-09'));

      const dayKeys = await database.runQuery((repos) =>
        repos.checkins.listDayKeys({ beforeDayKey: null, limit: 1 }),
      );

      expect(dayKeys).toEqual(['2027-01-09']);
    });
  });

  test('returns every field of every record type', async () => {
    await database.runTransaction((repos) => writeRecords(repos, { saved: VERSION_2_DIARY }));

    expect(await readSortedDiary(database)).toEqual(VERSION_2_DIARY);
  });
});
