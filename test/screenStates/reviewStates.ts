import { clickControl, restoreDays, SAMPLE, type ScreenState } from './stateActions';
import { repeatDays } from '../support/diaryFactory';

const openInsights = clickControl('tab', 'Insights');

export const REVIEW_STATES: Record<string, ScreenState> = {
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
};
