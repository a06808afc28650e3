import { DEFAULT_SETTINGS, isBackupPromptDue } from '@/domain/settings';

test.each([
  [39, false],
  [40, true],
])('with %i days and a backup of 10, the prompt is due: %s', (diaryDayCount, expected) => {
  expect(isBackupPromptDue(diaryDayCount, { ...DEFAULT_SETTINGS, backupDayCount: 10 })).toBe(
    expected,
  );
});
