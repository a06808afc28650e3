import { findMarkerDayError, findMarkerLabelError } from '@/domain/changeMarker';

import { buildChangeMarker } from '../support/factories';

test('a label of whitespace is empty', () => {
  expect(findMarkerLabelError(' \n ')).toBe('Say what changed, in a few words');
});

test('the limit counts characters after trimming, not UTF-16 code units', () => {
  expect(findMarkerLabelError(` ${'🥝'.repeat(40)} `)).toBeNull();
});

test('the error of an overlong label gives its length', () => {
  expect(findMarkerLabelError('a'.repeat(41))).toBe('Keep it to 40 characters. This has 41.');
});

test.each([
  ['2027-01-09', null],
  ['2027-01-10', null],
  ['2027-01-11', 'Pick today or an earlier day'],
])(
  'on 2027-01-09, a marker saved for 2027-01-10 and set to %s has the error %s',
  (dayKey, expected) => {
    const draft = { savedMarker: buildChangeMarker('2027-01-10'), dayKey, label: 'Kiwis' };

    expect(findMarkerDayError(draft, '2027-01-09')).toBe(expected);
  },
);
