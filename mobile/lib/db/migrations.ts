/** In order. SQLite's `user_version` counts those that have run; a released one never changes. */
export const MIGRATIONS = [
  `
  -- The server's records with unsent changes laid over them. NULL fields mark a deleted one.
  CREATE TABLE records (
    dog_id TEXT NOT NULL,
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    fields TEXT,
    -- The day that a record is about, or on which it ended. NULL while it stands.
    day TEXT AS (coalesce(
      fields ->> 'date', fields ->> 'endedOn', fields ->> 'endsOn', (fields ->> 'month') || '-01'
    )) STORED,
    -- What a dated record is about.
    subject TEXT AS (coalesce(
      fields ->> 'taskId', fields ->> 'careItemId', fields ->> 'medicineId',
      fields ->> 'area', fields ->> 'type'
    )) STORED,
    PRIMARY KEY (dog_id, kind, id)
  );
  CREATE INDEX records_by_day ON records (day) WHERE fields IS NOT NULL;
  CREATE INDEX records_by_kind ON records (dog_id, kind, day);
  CREATE INDEX records_by_subject ON records (dog_id, kind, subject, day);

  CREATE TABLE outbox (seq INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, change TEXT NOT NULL);
  CREATE TABLE server (id INTEGER PRIMARY KEY CHECK (id = 1), epoch TEXT NOT NULL);
  CREATE TABLE refusals (change_id TEXT PRIMARY KEY, reason TEXT NOT NULL);

  CREATE TABLE cursors (
    dog_id TEXT PRIMARY KEY,
    version INTEGER NOT NULL DEFAULT 0,
    more INTEGER NOT NULL DEFAULT 0,
    -- The recaps before this day are known to be right. Any write to an earlier day moves it back.
    recaps_until TEXT NOT NULL DEFAULT ''
  );
  CREATE TRIGGER doubt_recaps BEFORE INSERT ON records BEGIN
    UPDATE cursors SET recaps_until = touched.day FROM (
      SELECT coalesce(new.day, (
        SELECT day FROM records WHERE (dog_id, kind, id) = (new.dog_id, new.kind, new.id)
      )) AS day
    ) AS touched WHERE dog_id = new.dog_id AND recaps_until > touched.day;
  END;

  -- Photos whose reference the server has not yet accepted.
  CREATE TABLE photos (
    file TEXT PRIMARY KEY,
    dog_id TEXT NOT NULL,
    kind TEXT NOT NULL,
    record_id TEXT NOT NULL,
    url TEXT,
    change_id TEXT
  );
  CREATE TABLE spent_files (file TEXT PRIMARY KEY);
  CREATE TRIGGER spend_file AFTER DELETE ON photos
    BEGIN INSERT OR IGNORE INTO spent_files VALUES (old.file); END;
  `,
];
