import { DEFAULT_SETTINGS } from '@/domain/settings';

import { DATABASE_FACTORIES } from '../support/diaryDatabase';

describe.each(DATABASE_FACTORIES)('%s', (_name, createDatabase) => {
  let database;

  beforeEach(async () => {
    database = createDatabase();
    await database.openDatabase();
  });

  const callSettingsRepo = (task) =>
    database.runTransaction(({ settingsRepo }) => task(settingsRepo));
  const digest = { patternHash: 'hash', patternSalt: 'salt' };
  const session = {
    startedAt: '2027-01-09T08:00:00-08:00',
    running: true,
    stoppedAt: null,
    notificationId: 'timer',
  };

  test('starts with the default settings', async () => {
    expect(await callSettingsRepo((repo) => repo.readSettings())).toEqual(DEFAULT_SETTINGS);
  });

  test('changes only the given settings', async () => {
    await callSettingsRepo((repo) => repo.updateSettings({ remindersOn: false }));
    await callSettingsRepo((repo) => repo.updateSettings({ accentName: 'teal' }));

    expect(await callSettingsRepo((repo) => repo.readSettings())).toEqual({
      ...DEFAULT_SETTINGS,
      remindersOn: false,
      accentName: 'teal',
    });
  });

  test('keeps the pattern digest when a setting changes', async () => {
    await callSettingsRepo((repo) => repo.savePatternDigest(digest));

    await callSettingsRepo((repo) => repo.updateSettings({ themeMode: 'dark' }));

    expect(await callSettingsRepo((repo) => repo.readPatternDigest())).toEqual(digest);
  });

  test('clears the pattern digest', async () => {
    await callSettingsRepo((repo) => repo.savePatternDigest(digest));

    await callSettingsRepo((repo) => repo.savePatternDigest(null));

    expect(await callSettingsRepo((repo) => repo.readPatternDigest())).toBeNull();
  });

  test('returns the saved timer session', async () => {
    await callSettingsRepo((repo) => repo.saveTimerSession(session));

    expect(await callSettingsRepo((repo) => repo.readTimerSession())).toEqual(session);
  });

  test('returns the saved drafts', async () => {
    await callSettingsRepo((repo) => repo.saveDrafts('{"forms":{}}'));

    expect(await callSettingsRepo((repo) => repo.readDrafts())).toBe('{"forms":{}}');
  });

  test('clears the timer session', async () => {
    await callSettingsRepo((repo) => repo.saveTimerSession(session));

    await callSettingsRepo((repo) => repo.saveTimerSession(null));

    expect(await callSettingsRepo((repo) => repo.readTimerSession())).toBeNull();
  });
});
