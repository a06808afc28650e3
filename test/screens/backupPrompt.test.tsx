import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createTrailingRange, listCalendarDayKeys } from '@/domain/days';

import { buildBackupText } from '../support/diaryFiles';
import { buildMovement } from '../support/factories';
import { renderApp, restartApp, TODAY } from '../support/renderApp';
import { pickFile } from '../support/transferActions';
import { pressButton } from '../support/userActions';

const PROMPT_TITLE = 'Time for a backup?';

/** Returns one movement for each of the last `dayCount` days. The 30th is 2026-12-11. */
function buildEntries(dayCount: number) {
  return listCalendarDayKeys(createTrailingRange(TODAY, dayCount)).map((dayKey) =>
    buildMovement(dayKey),
  );
}

async function restoreBackup(services, backup) {
  await pickFile(services, buildBackupText(backup));
  await pressButton('Restore');
  await pressButton('Done');
}

test.each([
  [29, {}, false],
  [30, {}, true],
  [90, { lastBackupAt: '2026-12-11T20:00:00-08:00' }, false],
  [90, { lastBackupAt: '2026-12-10T20:00:00-08:00' }, true],
  [90, { backupPromptDismissedOn: '2026-12-11' }, false],
  [90, { backupPromptDismissedOn: '2026-12-10' }, true],
])(
  'with %i logged days and settings %j, the prompt shows: %s',
  async (dayCount, settings, expected) => {
    await renderApp('/', { entries: buildEntries(dayCount), settings });

    expect(screen.queryByText(PROMPT_TITLE) !== null).toBe(expected);
  },
);

test('a dismissed prompt stays hidden after a restart', async () => {
  const services = await renderApp('/', { entries: buildEntries(30) });

  await pressButton('Not now');
  await restartApp(services);

  expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
});

test('creating a backup hides the prompt', async () => {
  await renderApp('/', { entries: buildEntries(30) });

  await pressButton('Back up');
  await pressButton('Create a backup');
  await pressButton('Back');

  expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
});

test('a diary restored from a backup gets no prompt', async () => {
  const services = await renderApp();

  await restoreBackup(services, { entries: buildEntries(90) });

  expect(screen.getByText(/^7 movements/)).toBeVisible();
  expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
});

test('a diary that was due keeps its prompt after a restore', async () => {
  const services = await renderApp('/', { entries: buildEntries(30) });
  await pressButton('Back up');

  await restoreBackup(services, { entries: buildEntries(1) });
  await pressButton('Back');

  expect(screen.getByText(PROMPT_TITLE)).toBeVisible();
});

test.each([
  ['2026-01-01T08:00:00-08:00', '2026-06-01T08:00:00-07:00'],
  ['2026-12-01T08:00:00-08:00', '2026-12-01T08:00:00-08:00'],
  ['2030-01-01T08:00:00-08:00', '2027-01-09T13:15:00-08:00'],
  ['invalid', '2026-06-01T08:00:00-07:00'],
])(
  'restoring a backup with createdAt %s leaves lastBackupAt at %s',
  async (createdAt, expected) => {
    const settings = { lastBackupAt: '2026-06-01T08:00:00-07:00' };
    const services = await renderApp('/', { settings });

    await restoreBackup(services, { createdAt, entries: buildEntries(1) });

    expect(services.database.tables.settings.lastBackupAt).toBe(expected);
  },
);

describe('days imported from a CSV after a backup', () => {
  const lastBackupAt = '2027-01-09T08:00:00-08:00';

  test.each([
    [30, { lastBackupAt }, false],
    [31, { lastBackupAt }, true],
    [11, { lastBackupAt, backfilledDayCount: 20 }, true],
    [29, { lastBackupAt: '2026-12-25T08:00:00-08:00' }, false],
    [30, { lastBackupAt: '2026-12-25T08:00:00-08:00' }, true],
  ])(
    'with %i days, one already stored, and settings %j, the prompt shows: %s',
    async (dayCount, settings, expected) => {
      const services = await renderApp('/', { entries: buildEntries(1), settings });
      const rows = buildEntries(dayCount).map(({ dayKey }) => `${dayKey},4`);
      await act(async () => router.navigate('/settings/backup'));

      await pickFile(services, ['date,type', ...rows].join('\n'));
      await pressButton('Restore');
      await pressButton('Done');
      await pressButton('Back');

      expect(screen.queryByText(PROMPT_TITLE) !== null).toBe(expected);
    },
  );

  test.each([[['Not now']], [['Back up', 'Create a backup', 'Back']]])(
    'pressing %j hides the prompt',
    async (buttonNames) => {
      const settings = { lastBackupAt, backfilledDayCount: 30 };
      await renderApp('/', { entries: buildEntries(31), settings });

      for (const buttonName of buttonNames) {
        await pressButton(buttonName);
      }

      expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
    },
  );
});
