export const ADD_DAY_RECORDS = `
  ALTER TABLE entries ADD COLUMN nocturnal INTEGER NOT NULL DEFAULT 0 CHECK (nocturnal IN (0, 1));
  ALTER TABLE entries ADD COLUMN incomplete INTEGER NOT NULL DEFAULT 0 CHECK (incomplete IN (0, 1));
  ALTER TABLE entries ADD COLUMN accident INTEGER NOT NULL DEFAULT 0 CHECK (accident IN (0, 1));
  ALTER TABLE entries ADD COLUMN bloodAmount TEXT
    CHECK (bloodAmount IS NULL OR (blood AND bloodAmount IN ('streaks', 'obvious', 'mostly')));
  ALTER TABLE entries ADD COLUMN timeUnknown INTEGER NOT NULL DEFAULT 0
    CHECK (timeUnknown IN (0, 1));
  ALTER TABLE entries ADD COLUMN searchText TEXT NOT NULL DEFAULT '';
  ALTER TABLE entries ADD COLUMN isAbnormal INTEGER NOT NULL DEFAULT 0 CHECK (isAbnormal IN (0, 1));

  ALTER TABLE dietCheckins ADD COLUMN searchText TEXT NOT NULL DEFAULT '';

  CREATE TABLE dayRecords (
    dayKey TEXT NOT NULL PRIMARY KEY CHECK (dayKey IS date(dayKey)),
    bellyPain INTEGER CHECK (bellyPain BETWEEN 0 AND 3),
    bloating INTEGER CHECK (bloating BETWEEN 0 AND 3),
    factors TEXT NOT NULL CHECK (json_type(factors) = 'array'),
    medicineIds TEXT NOT NULL CHECK (json_type(medicineIds) = 'array'),
    note TEXT NOT NULL CHECK (length(note) <= 100000),
    updatedAt TEXT NOT NULL,
    searchText TEXT NOT NULL
  ) STRICT;

  CREATE TABLE medicines (
    id TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
    archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
    updatedAt TEXT NOT NULL,
    searchText TEXT NOT NULL
  ) STRICT;

  CREATE TABLE changeMarkers (
    id TEXT NOT NULL PRIMARY KEY,
    dayKey TEXT NOT NULL CHECK (dayKey IS date(dayKey)),
    label TEXT NOT NULL CHECK (length(label) BETWEEN 1 AND 40),
    updatedAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE foodTrials (
    id TEXT NOT NULL PRIMARY KEY,
    tagId TEXT NOT NULL,
    portion TEXT NOT NULL CHECK (length(portion) <= 60),
    startDayKey TEXT NOT NULL CHECK (startDayKey IS date(startDayKey)),
    blockDayCount INTEGER NOT NULL CHECK (blockDayCount IN (2, 3)),
    startsWithFood TEXT NOT NULL CHECK (json_array_length(startsWithFood) = 7),
    stoppedOn TEXT CHECK (stoppedOn IS date(stoppedOn)),
    updatedAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE drafts (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    json TEXT NOT NULL CHECK (json_valid(json))
  ) STRICT;

  ALTER TABLE settings ADD COLUMN foodPromptMode TEXT NOT NULL DEFAULT 'everyLog'
    CHECK (foodPromptMode IN ('everyLog', 'daily'));
  ALTER TABLE settings ADD COLUMN backupDayCount INTEGER NOT NULL DEFAULT 0
    CHECK (backupDayCount >= 0);

  -- The days up to the last backup or dismissal, less those that imports added afterwards.
  UPDATE settings SET backupDayCount = max(0, (
    SELECT count(*) FROM (SELECT dayKey FROM entries UNION SELECT dayKey FROM dietCheckins)
    WHERE dayKey <= substr(lastBackupAt, 1, 10) OR dayKey <= backupPromptDismissedOn
  ) - backfilledDayCount);
  ALTER TABLE settings DROP COLUMN backupPromptDismissedOn;
  ALTER TABLE settings DROP COLUMN backfilledDayCount;
`;
