import type { Page } from '@playwright/test';

import { createEmptyDiary } from '@/domain/recordTypes';

import {
  clickControl,
  CONSTIPATED_SAMPLE,
  DENSE_SAMPLE,
  fillField,
  FLARE_SAMPLE,
  injectDatabaseError,
  NOW,
  SAMPLE,
  waitForTransitions,
  type ScreenState,
} from './stateActions';
import { clickButton, getControl, openTab, pickFile } from '../e2e/pageActions';
import { buildDiary, repeatDays } from '../support/diaryFactory';
import { buildChangeMarker, buildDayRecord, buildMedicine } from '../support/factories';

const FLARE_URL = `/insights?${FLARE_SAMPLE}`;
const CONSTIPATED_URL = `/insights?${CONSTIPATED_SAMPLE}`;
const openTrends = clickControl('radio', 'Trends');

/** Restores `records` from the welcome card of Home, then opens Trends. */
function openTrendsWith(records) {
  const backup = {
    format: 'fennel-backup',
    version: 2,
    createdAt: NOW,
    ...createEmptyDiary(),
    ...records,
  };
  return async (page: Page) => {
    await pickFile(page, 'Restore a backup', JSON.stringify(backup));
    await clickButton(page, 'Restore');
    await clickButton(page, 'Done');
    await openTab(page, 'Insights');
    await openTrends(page);
  };
}

function scrollToText(text: string) {
  return (page: Page) =>
    page.getByText(text, { exact: true }).evaluate((element) => element.scrollIntoView());
}

async function selectChartDay(page: Page) {
  const chart = getControl(page, 'img', /^Chart of/);
  await chart.waitFor();
  await waitForTransitions(page);
  await chart.click({ position: { x: 170, y: 60 } });
}

const openManyMarkers = openTrendsWith({
  ...buildDiary(
    repeatDays(12, { types: [1] }, { types: ['noPoop'] }, { types: [4, 6] }, { types: [3] }),
  ),
  changeMarkers: [
    buildChangeMarker('2026-03-02', 'Moved house'),
    buildChangeMarker('2026-12-11', 'Cut out dairy'),
    buildChangeMarker('2026-12-28', 'Two kiwis and a long walk every morning'),
    buildChangeMarker('2027-01-07', 'Started psyllium'),
    buildChangeMarker('2027-01-08', 'Stopped coffee'),
    buildChangeMarker('2027-01-09', 'Back at work'),
  ],
});

const medicine = buildMedicine('Methylprednisolone');
const openDayRecordsOnly = openTrendsWith({
  medicines: [medicine],
  dayRecords: [
    buildDayRecord('2027-01-05', { bloating: 1, factors: ['period', 'bleeding'] }),
    buildDayRecord('2027-01-06', { bloating: 3, bellyPain: 2, medicineIds: [medicine.id] }),
  ],
});

export const TREND_STATES: Record<string, ScreenState> = {
  'trends-empty': { url: '/insights', steps: [openTrends], expectedText: 'Go to Home' },
  trends: { url: `/insights?${SAMPLE}`, steps: [openTrends], expectedText: 'logged days' },
  'trends-three-days': {
    url: '/insights?sampleDayCount=3',
    steps: [openTrends, clickControl('radio', '7 days')],
    expectedText: 'Pick a day',
  },
  'trends-flare': { url: FLARE_URL, steps: [openTrends], expectedText: 'Pick a day' },
  'trends-flare-figures': {
    url: FLARE_URL,
    steps: [openTrends, scrollToText('Before and after')],
    expectedText: 'Symptom points',
  },
  'trends-selected-day': {
    url: FLARE_URL,
    steps: [openTrends, selectChartDay, scrollToText('Movements')],
    expectedText: 'Open day',
  },
  'trends-constipated': { url: CONSTIPATED_URL, steps: [openTrends], expectedText: 'Longest gap' },
  'trends-very-full': {
    url: `/insights?${DENSE_SAMPLE}`,
    steps: [openTrends, clickControl('radio', '90 days')],
    expectedText: /on [789]\d logged days/,
  },
  'trends-day-records-only': { url: '/', steps: [openDayRecordsOnly], expectedText: 'None logged' },
  'trends-many-markers': { url: '/', steps: [openManyMarkers], expectedText: 'Show all 6 changes' },
  'trends-read-error': {
    url: '/insights',
    steps: [injectDatabaseError, openTrends],
    expectedText: 'Could not load this',
  },
  'trends-explanation': {
    url: '/insights',
    steps: ['How Fennel counts'],
    expectedText: 'not a medical score',
  },
  'marker-sheet-errors': {
    url: '/insights',
    steps: [openTrends, 'Mark a change', fillField('First day', '2027-02-01'), 'Save'],
    expectedText: 'Say what changed',
  },
  'marker-comparison': {
    url: FLARE_URL,
    steps: [openTrends, /^Started /],
    expectedText: 'Keep in mind',
  },
  'marker-comparison-symptoms': {
    url: CONSTIPATED_URL,
    steps: [openTrends, /^Started /, scrollToText('Your days')],
    expectedText: 'Keep in mind',
  },
  'marker-too-few-days': {
    url: '/',
    steps: [openManyMarkers, /^Started psyllium/],
    expectedText: 'less than a week away',
  },
  'marker-not-found': { url: '/change/unknown', expectedText: 'no longer in your diary' },
};
