import type { Page } from '@playwright/test';

import { shiftDayKey } from '@/domain/days';

import { clickControl, importCsv, suspendDatabase, type ScreenState } from './stateActions';
import { pickFile } from '../e2e/pageActions';
import { buildBackupText, readFixture } from '../support/diaryFiles';
import { buildFoodTrial } from '../support/factories';

const BACKUP_URL = '/settings/backup';
const FLARE_URL = `${BACKUP_URL}?sampleDayCount=30&sampleProfile=flare`;
const TYPES = [4, 6, 4, 3, 4, 5, 2, 4, 7, 4, 3, 6, 1, 4, 5];

const spreadsheetRows = Array.from({ length: 128 }, (_, index) => {
  const dayKey = shiftDayKey('2026-10-02', Math.floor(index * 0.77));
  const details = ['8:10,0,After tea,spicy', '19:30,3,,'][index % 2];
  return `${dayKey},${TYPES[index % TYPES.length]},${details}`;
});
const importSpreadsheet = importCsv(
  [
    'Date,Type,Time,Urgency,Notes,Foods',
    ...spreadsheetRows,
    '2062-01-05,4',
    '2026-11-03,,15:00,,Only gas',
    '2026-11-04,4,25:00',
  ].join('\n'),
);
const importFreeText = importCsv(`When,Category,Stool type,Notes,Foods,Mood,Place
03/04/2026,stool,4 smooth,After tea,"latte, toast",good,home
04/04/2026,stool,No BM,,,low,home
05/04/2026,stool,5-6,Cramps all morning,spicy,low,work
05/04/2026,meal,,,soup,,work`);

function restoreBackup(content: string) {
  return (page: Page) => pickFile(page, 'Restore a backup', content);
}

export const IMPORT_STATES: Record<string, ScreenState> = {
  'import-no-file': { url: '/restore', expectedText: 'No file chosen' },
  'import-reading': {
    url: BACKUP_URL,
    steps: [suspendDatabase, importSpreadsheet],
    expectedText: 'Reading the file',
  },
  'import-invalid': {
    url: BACKUP_URL,
    steps: [importCsv('Name,Price\nTea,3\n')],
    expectedText: 'can’t use this file',
  },
  'import-mapping': {
    url: BACKUP_URL,
    steps: [importFreeText],
    expectedText: 'What do these mean?',
  },
  'import-column-sheet': {
    url: BACKUP_URL,
    steps: [importFreeText, /^Notes/],
    expectedText: 'Which column has it?',
  },
  'import-value-sheet': {
    url: BACKUP_URL,
    steps: [importFreeText, /^“5-6”/],
    expectedText: 'Hard lumps',
  },
  'import-food-sheet': {
    url: BACKUP_URL,
    steps: [importFreeText, /^“latte”/],
    expectedText: 'Tick all that fit',
  },
  'import-date-order': {
    url: BACKUP_URL,
    steps: [importFreeText, /^Date order/],
    expectedText: 'Day first',
  },
  'import-preview': { url: FLARE_URL, steps: [importSpreadsheet], expectedText: 'Ready to import' },
  'import-no-rows': {
    url: BACKUP_URL,
    steps: [importCsv('Date,Type\n2062-03-20,4\n')],
    expectedText: 'No row can be imported',
  },
  'import-differing-days': {
    url: FLARE_URL,
    steps: [importSpreadsheet, /days differ/, clickControl('radio', /^Use the file/)],
    expectedText: 'disagree about',
  },
  'import-left-out': {
    url: BACKUP_URL,
    steps: [importSpreadsheet, /rows left out/],
    expectedText: 'It has no stool type',
  },
  'import-nothing-new': {
    url: BACKUP_URL,
    steps: [importSpreadsheet, 'Import', 'Done', importSpreadsheet],
    expectedText: 'Nothing new',
  },
  'import-inconsistent-foods': {
    url: BACKUP_URL,
    steps: [importCsv(readFixture('export-v2.csv').replace('spicy;', ''))],
    expectedText: 'list different foods',
  },
  'import-progress': {
    url: BACKUP_URL,
    steps: [
      importSpreadsheet,
      (page) => page.getByText('Ready to import').waitFor(),
      suspendDatabase,
      'Import',
    ],
    expectedText: 'Importing',
  },
  'import-complete': {
    url: BACKUP_URL,
    steps: [importSpreadsheet, 'Import'],
    expectedText: 'Import complete',
  },
  'import-undo-row': {
    url: BACKUP_URL,
    steps: [importSpreadsheet, 'Import', 'Done'],
    expectedText: 'take the last file out',
  },
  'import-write-error': {
    url: `${BACKUP_URL}?failWrites=1`,
    steps: [importSpreadsheet, 'Import'],
    expectedText: 'Your diary is unchanged',
  },
  'restore-preview': {
    url: FLARE_URL,
    steps: [restoreBackup(readFixture('backup-v2.json'))],
    expectedText: 'Settings from the backup',
  },
  'restore-second-trial': {
    url: `${FLARE_URL}&sampleTrial=running`,
    steps: [restoreBackup(buildBackupText({ foodTrials: [buildFoodTrial('2027-01-04')] }))],
    expectedText: '1 food test arrives stopped',
  },
  'restore-password': {
    url: BACKUP_URL,
    steps: [restoreBackup(readFixture('protected-backup-v1.json'))],
    expectedText: 'This backup has a password',
  },
};
