import { clickControl, FLARE_SAMPLE, type ScreenState } from './stateActions';

const HOME = `/?${FLARE_SAMPLE}`;
const LOG_ENTRY = ['Normal', 'Skip'];

export const TOAST_STATES: Record<string, ScreenState> = {
  'toast-two-on-home': { url: HOME, steps: ['Normal', 'Done'], expectedText: 'Foods saved' },
  'toast-on-history': {
    url: HOME,
    steps: [...LOG_ENTRY, clickControl('tab', 'History')],
    expectedText: 'Logged at',
  },
  'toast-on-insights': {
    url: HOME,
    steps: [...LOG_ENTRY, clickControl('tab', 'Insights')],
    expectedText: 'Logged at',
  },
  'toast-on-search': {
    url: HOME,
    steps: [...LOG_ENTRY, clickControl('tab', 'History'), 'Search'],
    expectedText: 'Logged at',
  },
  'toast-on-form': { url: HOME, steps: [...LOG_ENTRY, 'Detailed log'], expectedText: 'Logged at' },
  'toast-with-date-above-sheet': {
    url: '/day/2026-09-30',
    steps: ['No poop', /^Add foods/],
    expectedText: 'Marked as a no-poop day',
  },
};
