import type { Kind } from "@wagday/core";

/** A record stands for the days since its last revision, and a revision for those since the one before. */
function doubtRevisedDays(kind: Kind, revisionKind: Kind, subject = "new.id"): string {
  const revisions = `FROM records WHERE dog_id = new.dog_id AND kind = '${revisionKind}'`;
  const doubtFrom = (query: string): string => `BEGIN
    UPDATE cursors SET recaps_until = since.day FROM (${query}) AS since
    WHERE dog_id = new.dog_id AND recaps_until > since.day; END;`;
  return `
    CREATE TRIGGER doubt_${kind} BEFORE INSERT ON records WHEN new.kind = '${kind}'
    ${doubtFrom(`SELECT max(day) AS day ${revisions} AND subject IS ${subject}`)}
    CREATE TRIGGER doubt_${revisionKind} BEFORE INSERT ON records WHEN new.kind = '${revisionKind}'
    ${doubtFrom(`SELECT max(iif(day < new.day, day, '')) AS day ${revisions}
      AND subject IS new.subject AND id <> new.id`)}`;
}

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
  -- Changes for a dog that a restored server doesn't count as this owner's, until it does again.
  CREATE TABLE set_aside (seq INTEGER PRIMARY KEY, dog_id TEXT NOT NULL, change TEXT NOT NULL);
  CREATE INDEX set_aside_by_dog ON set_aside (dog_id);
  -- What the last reply said.
  CREATE TABLE server (id INTEGER PRIMARY KEY CHECK (id = 1), epoch TEXT NOT NULL, user TEXT NOT NULL);
  CREATE TABLE refusals (change_id TEXT PRIMARY KEY, reason TEXT NOT NULL);

  CREATE TABLE cursors (
    dog_id TEXT PRIMARY KEY,
    version INTEGER NOT NULL DEFAULT 0,
    more INTEGER NOT NULL DEFAULT 0,
    -- The dog was added on this phone, or this owner was its keeper when it last arrived whole.
    is_keeper INTEGER NOT NULL DEFAULT 1,
    -- The server has not listed the dog since it was restored.
    is_missing INTEGER NOT NULL DEFAULT 0,
    -- The recaps before this day are known to be right. Any write to an earlier day moves it back.
    recaps_until TEXT NOT NULL DEFAULT ''
  );
  CREATE TRIGGER doubt_recaps BEFORE INSERT ON records BEGIN
    UPDATE cursors SET recaps_until = touched.day FROM (
      SELECT min(
        coalesce(new.day, '9999'),
        coalesce(iif(count(*), min(day), new.fields ->> 'addedOn'), '9999')
      ) AS day
      FROM records WHERE (dog_id, kind, id) = (new.dog_id, new.kind, new.id)
    ) AS touched WHERE dog_id = new.dog_id AND recaps_until > touched.day;
  END;
  ${doubtRevisedDays("dog", "dogRevision", "NULL")}
  ${doubtRevisedDays("routineTask", "taskRevision")}
  ${doubtRevisedDays("careItem", "careRevision")}

  -- Photos whose reference the server has not yet accepted.
  CREATE TABLE photos (
    file TEXT PRIMARY KEY,
    dog_id TEXT NOT NULL,
    kind TEXT NOT NULL,
    record_id TEXT NOT NULL,
    url TEXT,
    change_id TEXT
  );
  -- The latest photos that the server accepted, in case a restore takes them from it.
  CREATE TABLE spare_photos (
    file TEXT NOT NULL,
    dog_id TEXT NOT NULL,
    kind TEXT NOT NULL,
    record_id TEXT NOT NULL,
    url TEXT,
    change_id TEXT,
    UNIQUE (dog_id, kind, record_id) ON CONFLICT REPLACE
  );
  -- Files to remove, as soon as they are not spares either.
  CREATE TABLE spent_files (file TEXT PRIMARY KEY);
  CREATE TRIGGER spend_file AFTER DELETE ON photos
    BEGIN INSERT OR IGNORE INTO spent_files VALUES (old.file); END;
  `,
];
