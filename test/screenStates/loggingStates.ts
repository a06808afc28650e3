import {
  clickControl,
  CONSTIPATED_SAMPLE,
  DENSE_SAMPLE,
  fillField,
  FLARE_SAMPLE,
  importCsv,
  restoreDays,
  SAMPLE,
  waitForTransitions,
  type ScreenState,
} from './stateActions';
import { repeatDays } from '../support/diaryFactory';

const NO_POOP_STEPS = ['No poop today', 'Marked as a no-poop day', 'Skip'];

export const LOGGING_STATES: Record<string, ScreenState> = {
  'home-first-launch': { url: '/', expectedText: 'Welcome to Fennel' },
  home: { url: `/?${SAMPLE}`, expectedText: 'Time for a backup?' },
  'home-very-full': { url: `/?${DENSE_SAMPLE}`, expectedText: 'Time for a backup?' },
  'home-flare': { url: `/?${FLARE_SAMPLE}`, expectedText: 'Same as last time' },
  'home-constipated': {
    url: `/?${CONSTIPATED_SAMPLE}`,
    expectedText: 'in the last 7 days',
  },
  'home-three-days': { url: '/?sampleDayCount=3', expectedText: 'in the last 7 days' },
  'home-nudge': {
    url: '/',
    steps: [restoreDays(repeatDays(3, { types: [4], tags: ['dairy'] }, { types: ['noPoop'] }))],
    expectedText: 'Fill in foods',
  },
  'home-warning-sign': {
    url: '/entry/new',
    steps: [clickControl('checkbox', 'Blood'), 'Save', /^Logged at/, 'Skip'],
    expectedText: 'Worth keeping an eye on',
  },
  'home-blank-lines-note': {
    url: '/entry/new',
    steps: [fillField('Notes', '\n\n\nAfter a long walk'), 'Save', /^Logged at/, 'Skip'],
    expectedText: 'After a long walk',
  },
  'home-write-error': { url: '/?failWrites=1', steps: ['Normal'], expectedText: 'Could not save' },
  'home-duplicate-no-poop': {
    url: '/',
    steps: [...NO_POOP_STEPS, 'No poop today'],
    expectedText: 'already marked',
  },
  'home-replace-no-poop': {
    url: '/',
    steps: [...NO_POOP_STEPS, 'Normal'],
    expectedText: 'Remove the no-poop mark?',
  },
  'diet-sheet': {
    url: '/',
    steps: [
      'Normal',
      waitForTransitions,
      clickControl('checkbox', 'Spicy'),
      clickControl('checkbox', 'Dairy'),
    ],
    expectedText: '2 ticked',
  },
  'diet-sheet-write-error': {
    url: '/?failWrites=1',
    steps: ['Add foods, Today', 'Done'],
    expectedText: 'Could not save',
  },
  'entry-new': { url: '/entry/new', expectedText: 'Stool type' },
  'entry-flare': {
    url: `/entry/new?${FLARE_SAMPLE}`,
    steps: [/^Same as last time/],
    expectedText: 'Same as last time',
  },
  'entry-blood': {
    url: '/entry/new',
    steps: [clickControl('checkbox', 'Blood'), clickControl('radio', 'Streaks')],
    expectedText: 'How much blood',
  },
  'entry-invalid-duration': {
    url: '/entry/new',
    steps: [fillField('Duration, minutes', '500'), 'Save'],
    expectedText: 'Correct the duration',
  },
  'entry-future-time': {
    url: '/entry/new',
    steps: [fillField('Time', '2027-01-10T09:00'), 'Save'],
    expectedText: 'in the future',
  },
  'entry-edit-full': {
    url: `/?${SAMPLE}`,
    steps: [
      /^Type \d ·/,
      clickControl('radio', 'Black'),
      fillField('Duration, minutes', '12'),
      fillField('Notes', 'Long note '.repeat(50)),
    ],
    expectedText: 'Limit reached',
  },
  'entry-discard': {
    url: '/entry/new',
    steps: [fillField('Notes', 'Draft'), 'Cancel'],
    expectedText: 'Discard what you typed?',
  },
  'entry-no-poop': { url: '/', steps: [...NO_POOP_STEPS, 'No poop'], expectedText: 'Edit entry' },
  'entry-unknown-time': {
    url: '/settings/backup',
    steps: [importCsv('Date,Type\n2027-01-09,6\n'), 'Import', 'Done', 'Back', /^Type 6 ·/],
    expectedText: 'Not known',
  },
  'entry-delete': {
    url: `/?${SAMPLE}`,
    steps: [/^Type \d ·/, 'Delete entry'],
    expectedText: 'Delete this entry?',
  },
  'entry-missing': { url: '/entry/unknown', expectedText: 'no longer in your diary' },
};
