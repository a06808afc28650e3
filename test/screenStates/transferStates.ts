import {
  fillField,
  FLARE_SAMPLE,
  injectDatabaseError,
  SAMPLE,
  suspendDatabase,
  type ScreenState,
} from './stateActions';

export const TRANSFER_STATES: Record<string, ScreenState> = {
  'export-empty': { url: '/settings', steps: ['Export CSV'], expectedText: 'No entries to export' },
  'export-busy': {
    url: '/settings',
    steps: [suspendDatabase, 'Export CSV'],
    expectedText: 'Preparing…',
  },
  'export-error': {
    url: '/settings',
    steps: [injectDatabaseError, 'Export CSV'],
    expectedText: 'Could not create the file',
  },
  backup: { url: `/settings/backup?${SAMPLE}`, expectedText: 'No backup yet' },
  'backup-choice': {
    url: `/settings/backup?${SAMPLE}`,
    steps: ['Create a backup'],
    expectedText: 'Protect this backup?',
  },
  'backup-password-errors': {
    url: `/settings/backup?${SAMPLE}`,
    steps: ['Create a backup', /^With a password/, fillField('Password', 'short'), 'Create backup'],
    expectedText: 'Use 8 characters or more',
  },
  'backup-confirmation': {
    url: `/settings/backup?${SAMPLE}`,
    steps: ['Create a backup', /^Without/],
    expectedText: 'Did you save the backup?',
  },
  'backup-created': {
    url: `/settings/backup?${SAMPLE}`,
    steps: ['Create a backup', /^Without/, 'Yes'],
    expectedText: 'Last backup created',
  },
  'backup-empty': {
    url: '/settings/backup',
    steps: ['Create a backup'],
    expectedText: 'nothing to back up',
  },
  report: { url: `/settings/report?${SAMPLE}`, expectedText: 'Create and share PDF' },
  'report-flare': {
    url: `/settings/report?${FLARE_SAMPLE}`,
    expectedText: 'Create and share PDF',
  },
  'report-empty': { url: '/settings/report', expectedText: 'Go to Home' },
};
