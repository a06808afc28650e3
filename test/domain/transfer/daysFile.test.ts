import { parse } from 'papaparse';

import { createDaysFile } from '@/domain/transfer/daysFile';

import { buildDiary, LAST_DAY_KEY, repeatDays } from '../../support/diaryFactory';
import { openCsv } from '../../support/diaryFiles';
import {
  buildCheckin,
  buildDayRecord,
  buildMedicine,
  buildMovement,
} from '../../support/factories';

function exportRows(diary) {
  const { content } = createDaysFile(diary, LAST_DAY_KEY);
  return parse(content, { header: true, skipEmptyLines: true }).data;
}

test('an empty diary has only the header', () => {
  expect(createDaysFile({}, LAST_DAY_KEY).content).toBe(
    '\ufeffday,status,movementCount,hardCount,normalCount,looseCount,bloodCount,mucusCount,nocturnalCount,incompleteCount,accidentCount,blackCount,redCount,paleCount,painCount,strainCount,urgencyCount,symptomPoints,dietLogged,tags,bellyPain,bloating,factors,medicines,note\r\n',
  );
});

test('has a row for each calendar day up to today, with no count for an unlogged one', () => {
  const diary = buildDiary([{ types: [4] }, {}, { types: ['noPoop'] }, { types: [7] }, {}]);

  expect(exportRows(diary)).toMatchObject([
    { day: '2027-01-05', status: 'normal', movementCount: '1' },
    { day: '2027-01-06', status: 'unlogged', movementCount: '' },
    { day: '2027-01-07', status: 'noPoop', movementCount: '0' },
    { day: '2027-01-08', status: 'abnormal', movementCount: '1' },
    { day: '2027-01-09', status: 'unlogged', movementCount: '' },
  ]);
});

test('starts at a day that has only a check-in', () => {
  const checkins = [buildCheckin('2027-01-08', ['spicy', 'dairy'])];

  expect(exportRows({ checkins })[0]).toMatchObject({
    day: '2027-01-08',
    dietLogged: 'true',
    tags: 'spicy;dairy',
  });
});

test('includes a day that is later than today', () => {
  const entries = [buildMovement('2027-01-10')];

  expect(exportRows({ entries })).toMatchObject([{ day: '2027-01-10' }]);
});

test('counts the movements by stool group and by symptom', () => {
  const entries = [
    buildMovement(LAST_DAY_KEY, { bristol: 1, strain: 3 }),
    buildMovement(LAST_DAY_KEY, { bristol: 6, blood: true }),
    buildMovement(LAST_DAY_KEY, { bristol: 7, blood: true }),
  ];

  expect(exportRows({ entries })).toMatchObject([
    {
      hardCount: '1',
      normalCount: '0',
      looseCount: '2',
      bloodCount: '2',
      strainCount: '1',
      symptomPoints: '12',
    },
  ]);
});

test('has the day record of a day without an entry', () => {
  const medicines = [buildMedicine('Senna'), buildMedicine('Iron'), buildMedicine('Unused')];
  const dayRecord = buildDayRecord(LAST_DAY_KEY, {
    bellyPain: 0,
    factors: ['period', 'stress'],
    medicineIds: ['medicine-Senna', 'medicine-Iron'],
    note: 'Tea, "strong"\nthen bed',
  });

  expect(exportRows({ medicines, dayRecords: [dayRecord] })).toMatchObject([
    {
      bellyPain: '0',
      bloating: '',
      factors: 'period;stress',
      medicines: 'Iron;Senna',
      note: 'Tea, "strong"\nthen bed',
    },
  ]);
});

test.each(['=1+1', '+1', '-1', '@A1', '=A1\nsecond line'])('the text %j is no formula', (text) => {
  const medicine = buildMedicine(text);
  const dayRecords = [buildDayRecord(LAST_DAY_KEY, { medicineIds: [medicine.id], note: text })];

  expect(exportRows({ medicines: [medicine], dayRecords })).toMatchObject([
    { medicines: `'${text}`, note: `'${text}` },
  ]);
});

test('an import refuses the file and names its export', async () => {
  const { content } = createDaysFile(buildDiary(repeatDays(5, { types: [6, 7] })), LAST_DAY_KEY);

  await expect(openCsv(content)).rejects.toThrow('This file is from Export days');
});
