import {
  createEntrySearchText,
  createExcerpt,
  groupMatches,
  parseSearchTerms,
  segmentNotes,
} from '@/domain/history/search';
import { createEmptyDiary } from '@/domain/recordTypes';

import { buildCheckin, buildMovement } from '../support/factories';

const DAY_KEY = '2027-01-09';
function matchesNotes(notes: string, input: string) {
  const searchText = createEntrySearchText(buildMovement(DAY_KEY, { notes }));
  return parseSearchTerms(input).every((term) => searchText.includes(term));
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
  ['an apostrophe', 'didnt', "didn't"],
  ['a hyphen', 'high-fibre', 'high fibre'],
  ['a full stop', 'cramps.', 'cramps'],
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
  ['part of a Hangul syllable', '백', '배'],
  ['empty notes', '', 'cramps'],
])('does not match %s', (_description, notes, searchText) => {
  expect(matchesNotes(notes, searchText)).toBe(false);
});

test('whitespace and punctuation have no terms', () => {
  expect(parseSearchTerms(' \t %.*')).toEqual([]);
});

test('flags the words that contain a term and keeps their spelling', () => {
  expect(segmentNotes('Scharfe Soße', parseSearchTerms('soss'))).toEqual([
    { text: 'Scharfe', isMatch: false },
    { text: ' ', isMatch: false },
    { text: 'Soße', isMatch: true },
  ]);
});

describe('createExcerpt', () => {
  const filler = 'word '.repeat(100);

  test('keeps a short note, without its blank lines', () => {
    expect(createExcerpt('\n\nAfter\ncoffee ', ['COFFEE'])).toBe('After coffee');
  });

  test('cuts a long note to the words around its first match', () => {
    expect(createExcerpt(`${filler}coffee ${filler}`, ['COFFEE'])).toMatch(
      /^…(word ){8}coffee( word){31}…$/,
    );
  });

  test('starts a long note without a match at its first word', () => {
    expect(createExcerpt(`First ${filler}`, ['BLOOD'])).toMatch(/^First( word){39}…$/);
  });
});

describe('groupMatches', () => {
  function buildPage(records) {
    return { ...createEmptyDiary(), ...records };
  }

  test('joins the matches of a day that spans two pages', () => {
    const groups = groupMatches([
      buildPage({ entries: [buildMovement(DAY_KEY)] }),
      buildPage({ checkins: [buildCheckin(DAY_KEY, ['dairy'])] }),
    ]);

    expect(groups).toMatchObject([{ entries: [{ bristol: 4 }], checkin: { tags: ['dairy'] } }]);
  });

  test('splits a day of many matches and ends it with its foods', () => {
    const entries = Array.from({ length: 45 }, () => buildMovement(DAY_KEY));

    const groups = groupMatches([buildPage({ entries, checkins: [buildCheckin(DAY_KEY)] })]);

    expect(groups.map((group) => [group.entries.length, group.checkin !== null])).toEqual([
      [20, false],
      [20, false],
      [5, true],
    ]);
  });
});
