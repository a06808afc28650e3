import type { Page } from '@playwright/test';

import {
  advanceClock,
  clickControl,
  injectRenderError,
  SAMPLE,
  type ScreenState,
} from './stateActions';
import { dragThroughDots, drawPattern, setPattern, TEST_PATTERN } from '../e2e/patternActions';

const drawTestPattern = (page: Page) => drawPattern(page, TEST_PATTERN);
const drawWrongPattern = (page: Page) => drawPattern(page, [6, 7, 8, 5]);
const reloadPage = (page: Page) => page.reload();
const corruptLockRecord = (page: Page) =>
  page.evaluate(() => localStorage.setItem('lockRecord', '{'));

const ENABLE_BIOMETRICS = [
  setPattern,
  'Pattern lock, On',
  clickControl('switch', 'Face or fingerprint unlock'),
  drawTestPattern,
  'Matching finger',
];
const LOCK_WITH_BIOMETRICS = [
  ...ENABLE_BIOMETRICS,
  'Back',
  clickControl('tab', 'Home'),
  'Lock now',
];
const LOCK_APP = [setPattern, clickControl('tab', 'Home'), 'Lock now'];

export const PRIVACY_STATES: Record<string, ScreenState> = {
  'timer-idle': { url: '/timer', expectedText: 'Ready when you are' },
  timer: { url: '/timer', steps: ['Start', advanceClock(272)], expectedText: /^04:/ },
  'timer-overdue': {
    url: '/timer?notifications=denied',
    steps: ['Start', advanceClock(640)],
    expectedText: 'sitting for 10 minutes',
  },
  'timer-stopped': {
    url: '/timer',
    steps: ['Start', advanceClock(272), 'Stop'],
    expectedText: 'Save as log',
  },
  'timer-auto-stopped': {
    url: '/timer?notifications=denied',
    steps: ['Start', advanceClock(4000)],
    expectedText: 'after 60 minutes',
  },
  'timer-previous-day': {
    url: '/timer?notifications=denied',
    steps: ['Start', advanceClock(86_400)],
    expectedText: 'Started Jan 9',
  },
  'timer-denied': {
    url: '/timer?notifications=denied',
    steps: ['Start'],
    expectedText: 'Reminders are off',
  },
  'timer-reminder-sheet': { url: '/timer', steps: [/^Reminder/], expectedText: 'Timer reminder' },
  'timer-on-home': {
    url: '/timer',
    steps: ['Start', advanceClock(272), 'Back'],
    expectedText: 'Running',
  },
  settings: { url: '/settings', expectedText: 'Erase all data' },
  'settings-denied': { url: '/settings?notifications=denied', expectedText: 'Allow notifications' },
  'settings-daily-reminder': {
    url: '/settings/daily-reminder',
    steps: [clickControl('switch', 'Remind me every day')],
    expectedText: /8:00\sPM/,
  },
  'settings-appearance': { url: '/settings/appearance', expectedText: 'Accent color' },
  'settings-high-contrast': {
    url: `/settings/appearance?${SAMPLE}`,
    steps: [clickControl('radio', 'Purple'), clickControl('switch', 'Increase contrast'), 'Back'],
    expectedText: 'Time for a backup?',
  },
  'settings-about': { url: '/settings/about', expectedText: 'What is stored where' },
  'erase-first-step': {
    url: '/settings',
    steps: ['Erase all data'],
    expectedText: 'Erase all data?',
  },
  'erase-final-step': {
    url: '/settings',
    steps: ['Erase all data', 'Continue'],
    expectedText: 'Erase for good?',
  },
  'pattern-new': { url: '/settings/pattern-lock', expectedText: 'New pattern' },
  'pattern-too-short': {
    url: '/settings/pattern-lock',
    steps: [(page) => drawPattern(page, [0, 1])],
    expectedText: 'Connect at least 4 dots',
  },
  'pattern-mismatch': {
    url: '/settings/pattern-lock',
    steps: [drawTestPattern, drawWrongPattern],
    expectedText: 'didn’t match',
  },
  'pattern-menu': {
    url: '/',
    steps: [setPattern, 'Pattern lock, On'],
    expectedText: 'Change pattern',
  },
  'pattern-menu-biometrics-on': {
    url: '/',
    steps: ENABLE_BIOMETRICS,
    expectedText: 'Your pattern always works',
  },
  'pattern-menu-biometrics-unavailable': {
    url: '/?biometrics=none',
    steps: [setPattern, 'Pattern lock, On'],
    expectedText: 'set one up',
  },
  'settings-biometrics-offer': {
    url: '/',
    steps: [setPattern],
    expectedText: 'fingerprint unlock is off',
  },
  'pattern-verify': {
    url: '/',
    steps: [setPattern, 'Pattern lock, On', 'Remove pattern'],
    expectedText: 'your current pattern',
  },
  lock: {
    url: '/',
    steps: [...LOCK_APP, (page) => dragThroughDots(page, TEST_PATTERN)],
    expectedText: 'to unlock',
  },
  'lock-tap-mode': {
    url: '/',
    steps: [...LOCK_APP, 'Tap the dots instead', 'Row 1, column 1', 'Row 2, column 2'],
    expectedText: 'Submit',
  },
  'lock-wrong-pattern': {
    url: '/',
    steps: [...LOCK_APP, drawWrongPattern],
    expectedText: 'Wrong pattern',
  },
  'lock-waiting': {
    url: '/',
    steps: [...LOCK_APP, ...Array(5).fill(drawWrongPattern)],
    expectedText: 'Too many tries',
  },
  'lock-biometrics': {
    url: '/',
    steps: LOCK_WITH_BIOMETRICS,
    expectedText: 'Use face or fingerprint',
  },
  'lock-biometrics-failed': {
    url: '/',
    steps: [...LOCK_WITH_BIOMETRICS, 'Use face or fingerprint', 'Other finger'],
    expectedText: 'That didn’t work',
  },
  'lock-biometrics-waiting': {
    url: '/',
    steps: [...LOCK_WITH_BIOMETRICS, ...Array(5).fill(drawWrongPattern)],
    expectedText: 'Too many tries',
  },
  'lock-unreadable': {
    url: '/',
    steps: [corruptLockRecord, reloadPage],
    expectedText: 'Could not read the lock',
  },
  'error-database': { url: '/?database=corrupt', expectedText: 'Could not open your diary' },
  'error-newer-database': { url: '/?database=newer', expectedText: 'Update Fennel' },
  'error-render': {
    url: `/settings?${SAMPLE}`,
    steps: [injectRenderError, clickControl('tab', 'Home')],
    expectedText: 'Something went wrong',
  },
};
