import { SYMPTOMS } from '@/domain/symptoms';

import { buildDiary, LAST_DAY_KEY, repeatDays } from '../../support/diaryFactory';
import {
  buildChangeMarker,
  buildDayRecord,
  buildMedicine,
  buildMovement,
} from '../../support/factories';
import { buildReportHtml, buildReportText } from '../../support/reportText';

const DIARY = buildDiary([
  { types: [1, 4] },
  { types: [4] },
  {},
  { types: ['noPoop'] },
  { types: [6, 7] },
]);

function buildMovementAt(time: string, overrides = {}) {
  return buildMovement(LAST_DAY_KEY, {
    occurredAt: `${LAST_DAY_KEY}T${time}:00-08:00`,
    ...overrides,
  });
}

describe('the range', () => {
  test('starts at the first logged day', async () => {
    expect(await buildReportText(DIARY)).toContain('diary Jan 5, 2027 – Jan 9, 2027');
  });

  test('keeps its unlogged first days if the diary is older', async () => {
    const entries = [buildMovement('2026-11-01'), buildMovement(LAST_DAY_KEY)];

    expect(await buildReportText({ entries }, { dayCount: 14 })).toContain(
      'diary Dec 27, 2026 – Jan 9, 2027',
    );
  });

  test('starts at a day record that precedes the first entry', async () => {
    const dayRecords = [buildDayRecord('2027-01-02', { bloating: 1 })];

    expect(await buildReportText({ ...DIARY, dayRecords })).toContain('diary Jan 2, 2027 – Jan 9');
  });

  test('excludes the entries before and after it', async () => {
    const entries = ['2026-12-10', '2026-12-11', '2027-01-10'].map((dayKey) =>
      buildMovement(dayKey),
    );

    expect(await buildReportText({ entries })).toContain('1 in 29 days, 28 days not logged');
  });
});

describe('the figures', () => {
  test.each([
    'Movements 8.8 a week 5 on 4 logged days',
    'Longest gap 2 days 1 marked no poop, 1 not logged',
    'Hard (types 1–2) 20% 1 of 5 movements',
    'Loose (types 6–7) 40% 2 of 5 movements',
    'Days logged 4 of 5 1 marked no poop',
    'Trends only. Not causation, not medical advice.',
  ])('include "%s"', async (expectedText) => {
    expect(await buildReportText(DIARY)).toContain(expectedText);
  });

  test.each([
    'Movements At least 2.0 a week 2 in 7 days, 5 days not logged',
    'Longest gap 5 days 5 not logged',
  ])('of two movements six days apart include "%s"', async (expectedText) => {
    const diary = buildDiary([{ types: [1] }, ...repeatDays(5, {}), { types: [2] }]);

    expect(await buildReportText(diary)).toContain(expectedText);
  });

  test('include the rate of the last 7 days', async () => {
    const diary = buildDiary([
      ...repeatDays(21, { types: [4] }),
      ...repeatDays(7, { types: Array(8).fill(7) }),
    ]);

    expect(await buildReportText(diary)).toContain(
      '2.8 a day 77 on 28 logged days Last 7 days: 8.0 a day',
    );
  });

  test('have no share of hard stools without a movement', async () => {
    const diary = buildDiary(repeatDays(3, { types: ['noPoop'] }));

    expect(await buildReportText(diary)).toContain('Hard (types 1–2) – 0 of 0 movements');
  });

  test('are replaced by a sentence if the diary has only day records', async () => {
    const dayRecords = [buildDayRecord(LAST_DAY_KEY, { bellyPain: 2 })];

    expect(await buildReportText({ dayRecords })).toContain('so there is no frequency');
  });
});

describe('the chart', () => {
  test('stacks one segment for each stool group of a day', async () => {
    const markup = await buildReportHtml(buildDiary([{ types: [1, 4, 4, 6] }, { types: [7] }]));

    // The legend has one more of each.
    expect(markup.match(/class="bar hard"/g)).toHaveLength(2);
    expect(markup.match(/class="bar loose"/g)).toHaveLength(3);
  });

  test('distinguishes no-poop days from unlogged days in its label', async () => {
    expect(await buildReportHtml(DIARY)).toContain('No poop on 1 day. Not logged on 1 day.');
  });

  test('has strips for the three medicines with the most days', async () => {
    const medicines = ['A', 'B', 'C', 'D'].map((name) => buildMedicine(name));
    const dayRecords = [
      buildDayRecord('2027-01-08', { medicineIds: ['medicine-B', 'medicine-C', 'medicine-D'] }),
      buildDayRecord('2027-01-09', { medicineIds: medicines.map(({ id }) => id) }),
    ];

    expect(await buildReportText({ ...DIARY, medicines, dayRecords })).toContain(
      'Jan 9 B 2 days C 2 days D 2 days By week',
    );
  });

  test('names a marked change', async () => {
    const changeMarkers = [buildChangeMarker('2027-01-07')];

    expect(await buildReportText({ ...DIARY, changeMarkers })).toContain(
      'Started psyllium By week',
    );
  });
});

describe('the table by week', () => {
  test('shows a flare', async () => {
    const { entries } = buildDiary([
      ...repeatDays(7, { types: [5, 5, 5] }),
      ...repeatDays(7, { types: Array(6).fill(7) }),
    ]);
    const flareFields = { blood: true, urgency: 3 };
    const diary = {
      entries: [
        ...entries.map((entry) => (entry.bristol === 7 ? { ...entry, ...flareFields } : entry)),
        buildMovementAt('02:10', { accident: true }),
        buildMovementAt('04:30', { strain: 1 }),
      ],
    };

    expect(await buildReportText(diary)).toContain(
      'Dec 27 – Jan 2 7 of 7 3.0 0 0 0 0 0 Jan 3 – Jan 9 7 of 7 6.3 2 42 42 1 1',
    );
  });

  test('shortens only the oldest week', async () => {
    const diary = buildDiary(repeatDays(9, { types: [4] }));

    expect(await buildReportText(diary)).toContain(
      'Jan 1 – Jan 2 2 of 2 1.0 0 0 0 0 0 Jan 3 – Jan 9',
    );
  });

  test('gives a minimum for a week with few logged days', async () => {
    const diary = buildDiary([{ types: [1] }, ...repeatDays(5, {}), { types: [2] }]);

    expect(await buildReportText(diary)).toContain('2 of 7 at least 0.2');
  });

  test('has no figures for a week without a logged day', async () => {
    const entries = [buildMovement('2026-12-26'), buildMovement(LAST_DAY_KEY)];

    expect(await buildReportText({ entries })).toContain('Dec 27 – Jan 2 0 of 7 – – – – – –');
  });

  test('counts the night from 00:00 to 05:59', async () => {
    const entries = ['00:00', '05:59', '06:00', '23:59'].map((time) => buildMovementAt(time));

    expect(await buildReportText({ entries })).toContain('1 of 1 4.0 2 0');
  });

  test('does not count a movement with timeUnknown in the night', async () => {
    const entries = [buildMovementAt('00:00', { timeUnknown: true }), buildMovementAt('08:00')];

    const text = await buildReportText({ entries });

    expect(text).toContain('1 of 1 2.0 0 0');
    expect(text).toContain('Midnight to 6 am leaves out 1 without a time.');
  });

  test('has no night count if no movement has a time', async () => {
    const entries = [buildMovementAt('00:00', { timeUnknown: true })];

    expect(await buildReportText({ entries })).toContain('1 of 1 1.0 – 0');
  });
});

describe('the symptoms', () => {
  test.each([
    [{ mucus: true }, 'Mucus 2 days 3 movements'],
    [{ strain: 3 }, 'Strain 2 days 3 movements · 3 severe'],
    [{ blood: true, bloodAmount: 'obvious' }, 'Blood 2 days 3 movements · 3 obvious'],
    [{ color: 'black' }, 'Black stool 2 days 3 movements'],
    [{ pain: 1 }, 'Pain with a movement 2 days 3 movements · 3 mild'],
  ])('count the days and movements with %j', async (fields, expectedText) => {
    const entries = ['2027-01-02', '2027-01-02', '2027-01-05'].map((dayKey) =>
      buildMovement(dayKey, fields),
    );

    expect(await buildReportText({ entries })).toContain(`${expectedText} Last on Jan 5`);
  });

  test('include seven painful days without a movement', async () => {
    const { entries } = buildDiary(repeatDays(7, { types: ['noPoop'] }));
    const dayRecords = entries.map(({ dayKey }) =>
      buildDayRecord(dayKey, { bellyPain: 3, bloating: 2 }),
    );

    expect(await buildReportText({ entries, dayRecords })).toContain(
      'Belly pain 7 days 7 severe Last on Jan 9 Bloating 7 days 7 moderate',
    );
  });

  test('are counted if the diary has only day records', async () => {
    const dayRecords = [buildDayRecord('2027-01-07', { factors: ['bleeding'] })];

    expect(await buildReportText({ dayRecords })).toContain(
      'Symptoms Bleeding without a movement 1 day Last on Jan 7',
    );
  });

  test('that never occurred share one line', async () => {
    const text = await buildReportText({ entries: [buildMovement(LAST_DAY_KEY, { mucus: true })] });

    const absentLabels = /Not recorded: (.*?)\./.exec(text)[1].split(', ');
    expect(absentLabels).toHaveLength(SYMPTOMS.length - 1);
    expect(absentLabels).not.toContain('mucus');
  });
});
