import {
  clickControl,
  CONSTIPATED_SAMPLE,
  fillField,
  FLARE_SAMPLE,
  injectDatabaseError,
  SAMPLE,
  suspendDatabase,
  type ScreenState,
} from './stateActions';

const openHistory = clickControl('tab', 'History');
const openCalendar = clickControl('radio', 'Calendar');

function enterSearchText(text: string) {
  return fillField('Search your diary', text);
}

export const HISTORY_STATES: Record<string, ScreenState> = {
  'history-empty': { url: '/history', expectedText: 'No entries yet' },
  history: { url: `/history?${SAMPLE}`, expectedText: 'Yesterday' },
  'history-flare': { url: `/history?${FLARE_SAMPLE}`, expectedText: 'Abnormal day' },
  'history-constipated': { url: `/history?${CONSTIPATED_SAMPLE}`, expectedText: 'How the day was' },
  'history-three-days': { url: '/history?sampleDayCount=3', expectedText: 'Yesterday' },
  'history-loading': {
    url: '/settings',
    steps: [suspendDatabase, openHistory],
    expectedText: 'Calendar',
  },
  'history-read-error': {
    url: '/settings',
    steps: [injectDatabaseError, openHistory],
    expectedText: 'Could not load this',
  },
  calendar: {
    url: '/history?sampleDayCount=400',
    steps: [openCalendar, 'Previous month'],
    expectedText: '2026 at a glance',
  },
  'calendar-flare': {
    url: '/history?sampleDayCount=400&sampleProfile=flare',
    steps: [openCalendar, 'Previous month'],
    expectedText: '2026 at a glance',
  },
  'calendar-constipated': {
    url: `/history?${CONSTIPATED_SAMPLE}`,
    steps: [openCalendar],
    expectedText: '2027 at a glance',
  },
  'calendar-three-days': {
    url: '/history?sampleDayCount=3',
    steps: [openCalendar],
    expectedText: '2027 at a glance',
  },
  'calendar-empty': { url: '/history', steps: [openCalendar], expectedText: '2027 at a glance' },
  'calendar-month-sheet': {
    url: `/history?${SAMPLE}`,
    steps: [openCalendar, 'Previous month', /2026.*Choose a month$/],
    expectedText: 'Go to a month',
  },
  'calendar-read-error': {
    url: '/history',
    steps: [injectDatabaseError, openCalendar],
    expectedText: 'Could not load this',
  },
  'search-start': { url: `/search?${SAMPLE}`, expectedText: 'Find a note' },
  'search-results': {
    url: `/search?${SAMPLE}`,
    steps: [enterSearchText('cramps')],
    expectedText: 'after a late dinner',
  },
  'search-foods': {
    url: `/search?${SAMPLE}`,
    steps: [enterSearchText('dairy')],
    expectedText: /\d+ results/,
  },
  'search-day-records': {
    url: `/search?${CONSTIPATED_SAMPLE}`,
    steps: [enterSearchText('bloating')],
    expectedText: 'How the day was',
  },
  'search-no-results': {
    url: `/search?${SAMPLE}`,
    steps: [enterSearchText('pizza'), clickControl('checkbox', 'Blood')],
    expectedText: 'without the filters',
  },
};
