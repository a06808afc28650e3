import { truncateText, wrapText } from '@/domain/report/textWidth';

test.each([
  ['between words', 'one two three', ['one two ', 'three']],
  ['at a line break', 'a\n\nb', ['a\n', '\n', 'b']],
  ['inside a word that exceeds a line', 'abcdefghijk', ['abcdefgh', 'ijk']],
  ['sooner in full-width text', '腹痛があった', ['腹痛が', 'あった']],
  ['between surrogate pairs', '🍞🍞🍞🍞', ['🍞🍞🍞', '🍞']],
])('wrapText breaks %s', (_, text, expectedLines) => {
  expect(wrapText(text, 5)).toEqual(expectedLines);
});

test.each([
  ['senna', 5, 'senna'],
  ['polyethylene glycol', 5, 'polyeth…'],
  ['senna', 1, ''],
])('truncateText fits "%s" into %d em', (text, maxWidth, expectedText) => {
  expect(truncateText(text, maxWidth)).toBe(expectedText);
});
