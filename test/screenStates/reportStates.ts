import type { ScreenState } from './stateActions';

const FLARE_SAMPLE = 'sampleDayCount=180&sampleProfile=flare';

export const REPORT_STATES: Record<string, ScreenState> = {
  report: { url: '/settings/report?sampleDayCount=180', expectedText: 'Create and share PDF' },
  'report-flare': { url: `/settings/report?${FLARE_SAMPLE}`, expectedText: 'Create and share PDF' },
  'report-empty': { url: '/settings/report', expectedText: 'Go to Home' },
};
