import { matchesCriteria, parseSearchTerms, segmentNotes } from '@/domain/history/search';

import { buildMovement, buildNoPoopEntry } from '../support/factories';

const DAY_KEY = '2027-01-09';
const NO_CRITERIA = { terms: [], isAbnormalOnly: false, isBloodOnly: false };

function matchesNotes(notes: string, searchText: string) {
  return matchesCriteria(buildMovement(DAY_KEY, { notes }), {
    ...NO_CRITERIA,
    terms: parseSearchTerms(searchText),
  });
}

test.each([
  ['ASCII case', 'Cramps', 'cRAMPS'],
  ['Cyrillic case', 'Боль', 'бОЛЬ'],
  ['sharp s', 'Soße', 'SOSSE'],
  ['capital sharp s', 'SOẞE', 'soße'],
  ['Greek final sigma', 'πόνος', 'πόνοσ'],
  ['Greek capitals without a tonos', 'πόνος', 'ΠΟΝΟΣ'],
  ['Turkish dotted I', 'İSHAL', 'ishal'],
  ['Turkish dotless i', 'ağrı', 'AĞRI'],
  ['Unicode composition', 'caf\u00e9', 'cafe\u0301'],
  ['accents', 'jalapeño', 'jalapeno'],
  ['apostrophe style', 'didn’t', "didn't"],
  ['quote style', '“mild”', '"mild"'],
  ['character width', 'カレー', 'ｶﾚｰ'],
])('ignores %s in both directions', (_difference, left, right) => {
  expect(matchesNotes(left, right)).toBe(true);
  expect(matchesNotes(right, left)).toBe(true);
});

test('matches partial words in any order', () => {
  expect(matchesNotes('Cramps after a\nlate dinner', ' din  cramp ')).toBe(true);
});

test.each([
  ['only one of two words', 'Cramps after dinner', 'cramps lunch'],
  ['a SQL wildcard', 'Cramps', '%'],
  ['a regular expression', 'Cramps', '.*'],
  ['part of a Hangul syllable', '백', '배'],
  ['empty notes', '', 'a'],
])('does not match %s', (_description, notes, searchText) => {
  expect(matchesNotes(notes, searchText)).toBe(false);
});

test('whitespace has no terms', () => {
  expect(parseSearchTerms(' \t ')).toEqual([]);
});

test.each([
  ['a loose movement', true, buildMovement(DAY_KEY, { bristol: 6 })],
  ['a normal movement', false, buildMovement(DAY_KEY)],
  ['a no-poop entry', false, buildNoPoopEntry(DAY_KEY)],
])('for %s the abnormal filter returns %s', (_description, expectedResult, entry) => {
  expect(matchesCriteria(entry, { ...NO_CRITERIA, isAbnormalOnly: true })).toBe(expectedResult);
});

test('flags the words that contain a term and keeps their spelling', () => {
  expect(segmentNotes('Scharfe Soße', parseSearchTerms('soss'))).toEqual([
    { text: 'Scharfe', isMatch: false },
    { text: ' ', isMatch: false },
    { text: 'Soße', isMatch: true },
  ]);
});
