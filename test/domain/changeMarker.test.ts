import { findMarkerLabelError } from '@/domain/changeMarker';
import { collapseWhitespace } from '@/domain/text';

test('a label of whitespace is empty', () => {
  expect(findMarkerLabelError(' \n ')).toBe('Say what changed, in a few words');
});

test('the limit counts characters after trimming, not UTF-16 code units', () => {
  expect(findMarkerLabelError(` ${'🥝'.repeat(40)} `)).toBeNull();
});

test('an overlong label is told its length', () => {
  expect(findMarkerLabelError('a'.repeat(41))).toBe('Keep it to 40 characters. This has 41.');
});

test('a pasted line break becomes a space', () => {
  expect(collapseWhitespace('Cut out\n dairy ')).toBe('Cut out dairy');
});
