import { buildBackupText } from '../support/diaryFiles';
import { buildMovement } from '../support/factories';
import { renderApp, TODAY } from '../support/renderApp';
import { pickFile } from '../support/transferActions';
import { pressButton } from '../support/userActions';

test.each([
  [true, 'an empty', 'granted', []],
  [false, 'an empty', 'requestable', []],
  [true, 'a non-empty', 'requestable', [buildMovement(TODAY)]],
])(
  'restoring dailyReminderOn: %s into %s diary leaves the permission %s',
  async (dailyReminderOn, _diaryState, expected, entries) => {
    const services = await renderApp('/settings/backup', { entries });
    const backup = { entries: [buildMovement('2026-03-25')], settings: { dailyReminderOn } };

    await pickFile(services, buildBackupText(backup));
    await pressButton('Restore');
    await pressButton('Done');

    expect(services.notifications.permission).toBe(expected);
  },
);
