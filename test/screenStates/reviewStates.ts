import {
  clickControl,
  DENSE_SAMPLE,
  fillField,
  injectDatabaseError,
  restoreDays,
  SAMPLE,
  suspendDatabase,
  type ScreenState,
} from './stateActions';
import { repeatDays } from '../support/diaryFactory';

const openHistory = clickControl('tab', 'History');
const openInsights = clickControl('tab', 'Insights');
const openTrends = clickControl('radio', 'Trends');
const openCalendar = clickControl('radio', 'Calendar');

export const REVIEW_STATES: Record<string, ScreenState> = {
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
  'insights-empty': { url: '/insights', expectedText: 'Go to Home' },
  'insights-no-checkins': {
    url: '/',
    steps: [restoreDays(repeatDays(3, { types: [4] })), openInsights],
    expectedText: 'Trends only',
  },
  insights: {
    url: `/insights?${SAMPLE}`,
    steps: [clickControl('radio', '90 days')],
    expectedText: /Diet logged on \d\d of [789]\d/,
  },
  'insights-not-enough-data': {
    url: '/',
    steps: [
      restoreDays(repeatDays(2, { types: [4], tags: ['dairy'] }, { types: [6], tags: [] })),
      openInsights,
    ],
    expectedText: 'not enough data',
  },
  'insights-every-day-abnormal': {
    url: '/',
    steps: [
      restoreDays(repeatDays(5, { types: [7], tags: ['dairy'] }, { types: [6], tags: [] })),
      openInsights,
    ],
    expectedText: 'Diet logged on',
  },
  'insights-food-sheet': {
    url: `/insights?${SAMPLE}`,
    steps: [/^Fried\./],
    expectedText: 'Last 30 days',
  },
  'trends-empty': { url: '/insights', steps: [openTrends], expectedText: 'Go to Home' },
  trends: { url: `/insights?${SAMPLE}`, steps: [openTrends], expectedText: 'were types 3 to 5' },
  'trends-very-full': {
    url: `/insights?${DENSE_SAMPLE}`,
    steps: [clickControl('radio', '90 days'), openTrends],
    expectedText: 'were types 3 to 5',
  },
};
