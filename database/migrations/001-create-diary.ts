export const CREATE_DIARY = `
CREATE TABLE entries (
  id TEXT NOT NULL PRIMARY KEY,
  kind TEXT NOT NULL CHECK (kind IN ('movement', 'no_poop')),
  occurredAt TEXT NOT NULL CHECK (occurredAt GLOB '????-??-??T??:??:??[+-]??:??'),
  dayKey TEXT NOT NULL CHECK (dayKey IS date(dayKey)),
  bristol INTEGER CHECK (bristol BETWEEN 1 AND 7),
  color TEXT CHECK (color IN ('brown', 'yellow', 'green', 'black', 'red', 'pale')),
  pain INTEGER NOT NULL CHECK (pain BETWEEN 0 AND 3),
  strain INTEGER NOT NULL CHECK (strain BETWEEN 0 AND 3),
  urgency INTEGER NOT NULL CHECK (urgency BETWEEN 0 AND 3),
  blood INTEGER NOT NULL CHECK (blood IN (0, 1)),
  mucus INTEGER NOT NULL CHECK (mucus IN (0, 1)),
  notes TEXT NOT NULL CHECK (length(notes) <= 500),
  durationSec INTEGER CHECK (durationSec >= 0),
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  CHECK ((kind = 'no_poop') = (bristol IS NULL))
) STRICT;

CREATE INDEX entriesByDayKey ON entries (dayKey);
CREATE UNIQUE INDEX noPoopEntryByDayKey ON entries (dayKey) WHERE kind = 'no_poop';

CREATE TABLE foodTags (
  id TEXT NOT NULL PRIMARY KEY,
  label TEXT NOT NULL,
  "order" INTEGER NOT NULL UNIQUE
) STRICT;

INSERT INTO foodTags (id, label, "order") VALUES
  ('spicy', 'Spicy', 1),
  ('fried', 'Fried', 2),
  ('takeout', 'Takeout', 3),
  ('dairy', 'Dairy', 4),
  ('alcohol', 'Alcohol', 5),
  ('caffeine', 'Caffeine', 6),
  ('sugary', 'Sugary', 7),
  ('red-meat', 'Red meat', 8),
  ('high-fibre', 'High-fibre', 9),
  ('gluten-wheat', 'Gluten/wheat', 10),
  ('raw-vegetables', 'Raw vegetables', 11),
  ('artificial-sweetener', 'Artificial sweetener', 12);

CREATE TABLE dietCheckins (
  dayKey TEXT NOT NULL PRIMARY KEY CHECK (dayKey IS date(dayKey)),
  tags TEXT NOT NULL CHECK (json_type(tags) = 'array'),
  updatedAt TEXT NOT NULL
) STRICT;

CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  patternHash TEXT,
  patternSalt TEXT,
  timerThresholdMin INTEGER NOT NULL DEFAULT 10 CHECK (timerThresholdMin IN (5, 10, 15, 20)),
  remindersOn INTEGER NOT NULL DEFAULT 1 CHECK (remindersOn IN (0, 1)),
  dailyReminderOn INTEGER NOT NULL DEFAULT 0 CHECK (dailyReminderOn IN (0, 1)),
  dailyReminderTime TEXT NOT NULL DEFAULT '20:00' CHECK (dailyReminderTime GLOB '??:??'),
  themeMode TEXT NOT NULL DEFAULT 'system' CHECK (themeMode IN ('light', 'dark', 'system')),
  accentName TEXT NOT NULL DEFAULT 'green'
    CHECK (accentName IN ('green', 'blue', 'orange', 'purple', 'red', 'teal')),
  highContrastOn INTEGER NOT NULL DEFAULT 0 CHECK (highContrastOn IN (0, 1)),
  nudgeDismissedOn TEXT,
  backupPromptDismissedOn TEXT,
  lastBackupAt TEXT,
  backfilledDayCount INTEGER NOT NULL DEFAULT 0 CHECK (backfilledDayCount >= 0),
  CHECK ((patternHash IS NULL) = (patternSalt IS NULL))
) STRICT;

INSERT INTO settings (id) VALUES (1);

CREATE TABLE timerSession (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  startedAt TEXT NOT NULL,
  running INTEGER NOT NULL CHECK (running = (stoppedAt IS NULL)),
  stoppedAt TEXT,
  notificationId TEXT
) STRICT;
`;
