import {
  clickControl,
  fillField,
  injectDatabaseError,
  SAMPLE,
  suspendDatabase,
  type ScreenState,
} from './stateActions';

const openHistory = clickControl('tab', 'History');
const openCalendar = clickControl('radio', 'Calendar');

export const HISTORY_STATES: Record<string, ScreenState> = {
  'history-empty': { url: '/history', expectedText: 'No entries yet' },
  history: { url: `/history?${SAMPLE}`, expectedText: 'Yesterday' },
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
  calendar: { url: `/history?${SAMPLE}&dayKey=2026-12-09`, expectedText: 'Add entry' },
  'calendar-empty': { url: '/history', steps: [openCalendar], expectedText: 'Add entry' },
  'search-start': { url: `/search?${SAMPLE}`, expectedText: 'Type a word' },
  'search-results': {
    url: `/search?${SAMPLE}`,
    steps: [fillField('Search notes', 'cramps')],
    expectedText: 'after a late dinner',
  },
  'search-no-results': {
    url: `/search?${SAMPLE}`,
    steps: [fillField('Search notes', 'pizza'), clickControl('checkbox', 'Blood')],
    expectedText: 'without the filters',
  },
};
