import { parse } from 'papaparse';

import { createCsvFile } from '@/domain/transfer/csv/createCsvFile';

import { NOW } from '../../support/diaryFiles';
import { buildCheckin, buildMovement, buildNoPoopEntry } from '../../support/factories';

function exportRows(entries, checkins = []) {
  const { content } = createCsvFile({ entries, checkins }, NOW);
  return parse(content, { header: true, skipEmptyLines: true }).data;
}

test('an empty diary exports a byte-order mark and the header, under a dated name', () => {
  expect(createCsvFile({ entries: [], checkins: [] }, NOW)).toEqual({
    name: 'fennel-2027-01-09.csv',
    content:
      '\ufeffid,kind,occurredAt,dayKey,bristol,color,pain,strain,urgency,blood,mucus,notes,durationSec,abnormal,dietLogged,tags,createdAt,updatedAt,nocturnal,incomplete,accident,bloodAmount,timeUnknown\r\n',
  });
});

test('rows are ordered by instant, oldest first', () => {
  const rows = exportRows([
    buildMovement('2027-01-04', { occurredAt: '2027-01-04T20:00:00-08:00' }),
    buildMovement('2027-01-05', { occurredAt: '2027-01-05T07:00:00+09:00' }),
  ]);

  expect(rows.map((row) => row.dayKey)).toEqual(['2027-01-05', '2027-01-04']);
});

test('dietLogged tells a check-in without foods from a skipped one', () => {
  const entries = ['2027-01-01', '2027-01-02', '2027-01-03'].map((day) => buildMovement(day));
  const checkins = [buildCheckin('2027-01-01', ['spicy', 'red-meat']), buildCheckin('2027-01-02')];

  expect(exportRows(entries, checkins)).toMatchObject([
    { dietLogged: 'true', tags: 'spicy;red-meat' },
    { dietLogged: 'true', tags: '' },
    { dietLogged: 'false', tags: '' },
  ]);
});

test('abnormal is true for an abnormal movement and for a no-poop day', () => {
  const rows = exportRows([
    buildMovement('2027-01-01'),
    buildMovement('2027-01-02', { blood: true }),
    buildNoPoopEntry('2027-01-03'),
  ]);

  expect(rows.map((row) => row.abnormal)).toEqual(['false', 'true', 'true']);
});

test.each(['a, b; c', 'said "ow"', 'one\ntwo\r\nthree', '👩‍🔬 café', ' padded '])(
  'papaparse reads back the note %j',
  (notes) => {
    expect(exportRows([buildMovement('2027-01-01', { notes })])).toMatchObject([{ notes }]);
  },
);

test.each(['=1+1', '=A1\nB1', '+1', '-1', '@home', "'quoted", '\ttab', '\rreturn'])(
  'the note %j gets a leading apostrophe',
  (notes) => {
    expect(exportRows([buildMovement('2027-01-01', { notes })])[0].notes).toBe(`'${notes}`);
  },
);
