import {
  clickControl,
  CONSTIPATED_SAMPLE,
  fillField,
  FLARE_SAMPLE,
  injectDatabaseError,
  SAMPLE,
  waitForTransitions,
  type ScreenState,
} from './stateActions';

const DAY_URL = '/day/2027-01-07';
const LONG_DAY_URL = `${DAY_URL}?sampleDayCount=3&sampleEntriesPerDay=300`;
const MEDICINES_URL = '/settings/medicines';

const OPEN_DAY_SHEET = [/^(Add|Edit) symptoms/, waitForTransitions];
const FILL_DAY_SHEET = [
  ...OPEN_DAY_SHEET,
  clickControl('radio', 'Mild'),
  clickControl('checkbox', 'Period'),
  clickControl('checkbox', 'Poor sleep'),
  'Add a medicine',
  fillField('Name', 'Macrogol'),
  'Add to list',
  fillField('Note', 'Long train ride, barely drank anything.'),
];
const REOPEN_SAVED_FOODS = [
  /^Add foods/,
  waitForTransitions,
  clickControl('checkbox', 'Spicy'),
  clickControl('checkbox', 'Dairy'),
  'Done',
  'Foods saved',
  /^Edit foods/,
  waitForTransitions,
];

export const DAY_STATES: Record<string, ScreenState> = {
  'day-empty': { url: DAY_URL, expectedText: 'Not logged' },
  day: { url: `${DAY_URL}?${SAMPLE}`, expectedText: 'Add entry' },
  'day-constipated': {
    url: `${DAY_URL}?${CONSTIPATED_SAMPLE}`,
    expectedText: 'Add entry',
  },
  'day-three-days': { url: `${DAY_URL}?sampleDayCount=3`, expectedText: 'Add entry' },
  'day-flare': { url: `${DAY_URL}?${FLARE_SAMPLE}`, expectedText: 'Abnormal day' },
  'day-no-poop': {
    url: DAY_URL,
    steps: ['No poop', ...FILL_DAY_SHEET, 'Save'],
    expectedText: 'Day saved',
  },
  'day-future': { url: '/day/2027-02-01', expectedText: 'still to come' },
  'day-invalid': { url: '/day/2027-02-30', expectedText: 'lead to a day' },
  'day-read-error': {
    url: DAY_URL,
    steps: [injectDatabaseError, 'Previous day'],
    expectedText: 'Could not load this',
  },
  'day-all-entries': { url: LONG_DAY_URL, steps: [/^See all/], expectedText: 'Jan 7' },
  'day-sheet': { url: DAY_URL, steps: FILL_DAY_SHEET, expectedText: '39/500' },
  'day-sheet-warning': {
    url: `${DAY_URL}?${FLARE_SAMPLE}`,
    steps: [...OPEN_DAY_SHEET, clickControl('checkbox', 'Bleeding without a movement')],
    expectedText: 'Get emergency help',
  },
  'day-sheet-name-error': {
    url: DAY_URL,
    steps: [...OPEN_DAY_SHEET, 'Add a medicine', 'Add to list'],
    expectedText: 'Type a name first.',
  },
  'day-sheet-write-error': {
    url: `${DAY_URL}?failWrites=1`,
    steps: [...FILL_DAY_SHEET, 'Save'],
    expectedText: 'Could not save',
  },
  'diet-sheet-saved': {
    url: '/day/2027-01-09',
    steps: REOPEN_SAVED_FOODS,
    expectedText: 'Remove foods',
  },
  'diet-sheet-clear': {
    url: '/day/2027-01-09',
    steps: [...REOPEN_SAVED_FOODS, 'None of these'],
    expectedText: 'Clear the saved foods?',
  },
  'medicines-empty': { url: MEDICINES_URL, expectedText: 'Add a medicine' },
  'medicines-archived': {
    url: `${MEDICINES_URL}?${FLARE_SAMPLE}`,
    steps: [
      'Add a medicine',
      fillField('Name', 'Senna'),
      'Save',
      'Senna',
      waitForTransitions,
      'Archive',
    ],
    expectedText: 'Your list',
  },
  'medicines-edit': {
    url: MEDICINES_URL,
    steps: ['Add a medicine', fillField('Name', 'Senna'), 'Save', 'Senna'],
    expectedText: 'Edit medicine',
  },
};
