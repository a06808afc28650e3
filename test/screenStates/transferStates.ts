import {
  importCsv,
  injectDatabaseError,
  SAMPLE,
  suspendDatabase,
  type ScreenState,
} from './stateActions';

const importValidCsv = importCsv(
  'Date,Type,Tags,Mood\n2026-03-20,4,dairy,good\n2026-03-21,6,sushi,low\n',
);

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
  'backup-created': {
    url: `/settings/backup?${SAMPLE}`,
    steps: ['Create a backup'],
    expectedText: 'Last backup created',
  },
  'backup-empty': {
    url: '/settings/backup',
    steps: ['Create a backup'],
    expectedText: 'nothing to back up',
  },
  'restore-no-file': { url: '/restore', expectedText: 'No file chosen' },
  'restore-reading': {
    url: '/settings/backup',
    steps: [suspendDatabase, importValidCsv],
    expectedText: 'Reading the file',
  },
  'restore-date-order': {
    url: '/settings/backup',
    steps: [importCsv('Date,Type\n03/04/2026,4\n')],
    expectedText: 'Day first',
  },
  'restore-invalid': {
    url: '/settings/backup',
    steps: [importCsv('Date,Type\n2026-03-20,9\n')],
    expectedText: 'can’t use this file',
  },
  'restore-preview': { url: '/settings/backup', steps: [importValidCsv], expectedText: 'Left out' },
  'restore-nothing-new': {
    url: '/settings/backup',
    steps: [importValidCsv, 'Restore', 'Done', importValidCsv],
    expectedText: 'Nothing new',
  },
  'restore-progress': {
    url: '/settings/backup',
    steps: [
      importValidCsv,
      (page) => page.getByText('Left out').waitFor(),
      suspendDatabase,
      'Restore',
    ],
    expectedText: 'Restoring',
  },
  'restore-complete': {
    url: '/settings/backup',
    steps: [importValidCsv, 'Restore'],
    expectedText: 'Restore complete',
  },
  'restore-write-error': {
    url: '/settings/backup?failWrites=1',
    steps: [importValidCsv, 'Restore'],
    expectedText: 'Your diary is unchanged',
  },
};
