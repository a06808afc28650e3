import {
  clickControl,
  CONSTIPATED_SAMPLE,
  FLARE_SAMPLE,
  injectDatabaseError,
  restoreDays,
  SAMPLE,
  suspendDatabase,
  type ScreenState,
} from './stateActions';
import { repeatDays } from '../support/diaryFactory';

const openInsights = clickControl('tab', 'Insights');

function createTrialState(sampleTrial: string, expectedText: string, sample = SAMPLE): ScreenState {
  return { url: `/trial/sample-trial?${sample}&sampleTrial=${sampleTrial}`, expectedText };
}

export const FOOD_STATES: Record<string, ScreenState> = {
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
  'insights-three-days': { url: '/insights?sampleDayCount=3', expectedText: 'Diet logged on' },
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
  'insights-flare': {
    url: `/insights?${FLARE_SAMPLE}&sampleTrial=worse`,
    expectedText: 'Dairy test',
  },
  'insights-no-signal': {
    url: `/insights?${CONSTIPATED_SAMPLE}`,
    expectedText: 'No food stands out',
  },
  'insights-loading': {
    url: '/settings',
    steps: [suspendDatabase, openInsights],
    expectedText: 'Trends only',
  },
  'insights-read-error': {
    url: '/settings',
    steps: [injectDatabaseError, openInsights],
    expectedText: 'Could not load this',
  },
  'trial-setup': { url: '/trial/new?tagId=dairy', expectedText: 'Usual portion' },
  'trial-setup-no-food': { url: '/trial/new', steps: ['Continue'], expectedText: 'Choose a food' },
  'trial-safety': {
    url: '/trial/new?tagId=gluten-wheat',
    steps: ['Continue'],
    expectedText: 'coeliac testing',
  },
  'trial-blocked': {
    url: `/trial/new?${SAMPLE}&sampleTrial=running`,
    expectedText: 'One test at a time',
  },
  'trial-home': { url: `/?${SAMPLE}&sampleTrial=running`, expectedText: 'Day 11 of 42' },
  'trial-home-warning': {
    url: `/?${FLARE_SAMPLE}&sampleTrial=warning`,
    expectedText: 'Consider stopping',
  },
  'trial-scheduled': createTrialState('scheduled', 'Starts on'),
  'trial-running': createTrialState('running', 'Have dairy today'),
  'trial-warning': createTrialState('warning', 'Consider stopping', FLARE_SAMPLE),
  'trial-stop-dialog': {
    ...createTrialState('running', 'Stop this test?'),
    steps: ['Stop the test'],
  },
  'trial-waiting': createTrialState('waiting', 'One more day to log'),
  'trial-worse': createTrialState('worse', 'Your days were worse', FLARE_SAMPLE),
  'trial-no-difference': createTrialState('unclear', 'No clear difference'),
  'trial-too-few-days': createTrialState('sparse', 'Too few days to tell'),
  'trial-stopped': createTrialState('stopped', 'Stopped early'),
  'trial-missing': { url: '/trial/unknown', expectedText: 'no longer in your diary' },
};
