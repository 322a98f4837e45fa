/**
 * `MIGRATIONS[n]` upgrades schema version n to n + 1. A released migration is never edited.
 *
 * `local_date` is the date part of the timestamp as recorded, so it survives travel and DST.
 * `search_text` is derived by `buildSearchText`. Code lists are JSON arrays.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE pain_entries (
    id TEXT PRIMARY KEY,
    occurred_at TEXT NOT NULL CHECK (unixepoch(occurred_at) IS NOT NULL),
    local_date TEXT NOT NULL GENERATED ALWAYS AS (substr(occurred_at, 1, 10)) STORED,
    intensity INTEGER NOT NULL CHECK (intensity BETWEEN 0 AND 10),
    body_areas TEXT NOT NULL CHECK (json_type(body_areas) = 'array'),
    sensations TEXT NOT NULL CHECK (json_type(sensations) = 'array'),
    contexts TEXT NOT NULL CHECK (json_type(contexts) = 'array'),
    context_other TEXT,
    factors TEXT NOT NULL CHECK (json_type(factors) = 'array'),
    factor_other TEXT,
    note TEXT,
    search_text TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT;
  CREATE INDEX pain_entries_by_date ON pain_entries (local_date, intensity);
  CREATE INDEX pain_entries_by_areas ON pain_entries (body_areas);
  CREATE INDEX pain_entries_for_search
    ON pain_entries (local_date, search_text, body_areas, sensations, contexts, factors);
  CREATE INDEX pain_entries_with_details ON pain_entries (unixepoch(occurred_at))
    WHERE body_areas != '[]' OR sensations != '[]';

  CREATE TABLE day_summaries (
    date TEXT PRIMARY KEY CHECK (date IS date(date)),
    bedtime TEXT,
    wake_time TEXT,
    sleep_minutes INTEGER CHECK (sleep_minutes BETWEEN 0 AND 1440),
    sleep_overridden INTEGER NOT NULL CHECK (sleep_overridden IN (0, 1)),
    fatigue INTEGER CHECK (fatigue BETWEEN 0 AND 10),
    anxiety INTEGER CHECK (anxiety BETWEEN 0 AND 10),
    positives TEXT,
    concerns TEXT,
    steps INTEGER CHECK (steps BETWEEN 0 AND 200000),
    walking_minutes INTEGER CHECK (walking_minutes BETWEEN 0 AND 1440),
    activity_notes TEXT,
    falls INTEGER CHECK (falls BETWEEN 0 AND 50),
    fall_note TEXT,
    difficulties TEXT,
    search_text TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT;

  CREATE TABLE institutions (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (name != ''),
    note TEXT,
    search_text TEXT NOT NULL,
    created_at TEXT NOT NULL
  ) STRICT;

  CREATE TABLE facilities (
    id TEXT PRIMARY KEY,
    institution_id TEXT NOT NULL REFERENCES institutions ON DELETE CASCADE,
    name TEXT NOT NULL CHECK (name != ''),
    note TEXT,
    search_text TEXT NOT NULL,
    created_at TEXT NOT NULL
  ) STRICT;
  CREATE INDEX facilities_by_institution ON facilities (institution_id);

  CREATE TABLE staff (
    id TEXT PRIMARY KEY,
    facility_id TEXT NOT NULL REFERENCES facilities ON DELETE CASCADE,
    name TEXT NOT NULL CHECK (name != ''),
    role TEXT,
    note TEXT,
    search_text TEXT NOT NULL,
    created_at TEXT NOT NULL
  ) STRICT;
  CREATE INDEX staff_by_facility ON staff (facility_id);

  CREATE TABLE exercises (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (name != ''),
    instructions TEXT NOT NULL CHECK (instructions != ''),
    repetitions TEXT NOT NULL,
    sets TEXT,
    precautions TEXT,
    taught_by_text TEXT,
    staff_id TEXT REFERENCES staff ON DELETE SET NULL,
    archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
    search_text TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT;

  CREATE TABLE exercise_photos (
    id TEXT PRIMARY KEY,
    exercise_id TEXT NOT NULL REFERENCES exercises ON DELETE CASCADE,
    file_path TEXT NOT NULL UNIQUE,
    sort_order INTEGER NOT NULL CHECK (sort_order BETWEEN 0 AND 9),
    created_at TEXT NOT NULL
  ) STRICT;
  CREATE INDEX exercise_photos_by_exercise ON exercise_photos (exercise_id, sort_order);

  CREATE TABLE exercise_completions (
    id TEXT PRIMARY KEY,
    exercise_id TEXT NOT NULL REFERENCES exercises ON DELETE CASCADE,
    completed_at TEXT NOT NULL CHECK (unixepoch(completed_at) IS NOT NULL),
    local_date TEXT NOT NULL GENERATED ALWAYS AS (substr(completed_at, 1, 10)) STORED,
    note TEXT,
    search_text TEXT NOT NULL
  ) STRICT;
  CREATE INDEX exercise_completions_by_date ON exercise_completions (local_date);
  CREATE INDEX exercise_completions_by_exercise ON exercise_completions (exercise_id, local_date);

  CREATE TABLE questions (
    id TEXT PRIMARY KEY,
    text TEXT NOT NULL CHECK (text != ''),
    status TEXT NOT NULL CHECK (status IN ('open', 'asked')),
    asked_at TEXT CHECK ((asked_at IS NOT NULL) = (status = 'asked')),
    answer_note TEXT,
    search_text TEXT NOT NULL,
    created_at TEXT NOT NULL
  ) STRICT;
  CREATE INDEX questions_by_status ON questions (status, unixepoch(asked_at));

  CREATE TABLE question_templates (
    id TEXT PRIMARY KEY,
    text TEXT NOT NULL CHECK (text != ''),
    source TEXT NOT NULL CHECK (source IN ('builtin', 'user')),
    favourite INTEGER NOT NULL CHECK (favourite IN (0, 1)),
    search_text TEXT NOT NULL
  ) STRICT;

  CREATE TABLE drafts (
    key TEXT PRIMARY KEY,
    form_values TEXT NOT NULL CHECK (json_valid(form_values))
  ) STRICT;
  `,
  `
  -- A draft has no JSON constraint, so that a damaged one cannot fail this migration.
  ALTER TABLE drafts RENAME TO keyed_drafts;
  CREATE TABLE drafts (
    id TEXT PRIMARY KEY,
    type TEXT NOT NULL,
    record_id TEXT,
    parent_id TEXT,
    form_values TEXT NOT NULL,
    base_values TEXT,
    updated_at TEXT
  ) STRICT;
  INSERT INTO drafts (id, type, record_id, form_values)
    SELECT key, substr(key, 1, instr(key, ':') - 1), nullif(substr(key, instr(key, ':') + 1), 'new'),
      form_values
    FROM keyed_drafts ORDER BY rowid;
  DROP TABLE keyed_drafts;
  UPDATE drafts SET form_values = json_set(form_values, '$.date', record_id)
    WHERE type = 'summary' AND json_valid(form_values);
  UPDATE drafts SET record_id = NULL
    WHERE type = 'summary' AND record_id NOT IN (SELECT date FROM day_summaries);

  DROP INDEX pain_entries_by_areas;
  DROP INDEX pain_entries_for_search;
  CREATE INDEX day_summaries_with_sleep_times ON day_summaries (date)
    WHERE bedtime IS NOT NULL AND wake_time IS NOT NULL;

  -- Replacing the column drops its CHECK. Rebuilding the table would cascade to its dependants.
  ALTER TABLE exercises RENAME COLUMN instructions TO required_instructions;
  ALTER TABLE exercises ADD COLUMN instructions TEXT NOT NULL DEFAULT '';
  UPDATE exercises SET instructions = required_instructions;
  ALTER TABLE exercises DROP COLUMN required_instructions;
  ALTER TABLE exercises ADD COLUMN times_per_day INTEGER CHECK (times_per_day BETWEEN 1 AND 12);
  ALTER TABLE exercises ADD COLUMN days_per_week INTEGER CHECK (days_per_week BETWEEN 1 AND 7);
  ALTER TABLE exercise_completions ADD COLUMN repetitions TEXT;
  ALTER TABLE exercise_completions ADD COLUMN sets TEXT;

  CREATE TABLE medicines (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (name != ''),
    amount TEXT,
    note TEXT,
    archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
    search_text TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT;

  CREATE TABLE medicine_doses (
    id TEXT PRIMARY KEY,
    medicine_id TEXT NOT NULL REFERENCES medicines ON DELETE CASCADE,
    taken_at TEXT NOT NULL CHECK (unixepoch(taken_at) IS NOT NULL),
    local_date TEXT NOT NULL GENERATED ALWAYS AS (substr(taken_at, 1, 10)) STORED,
    amount TEXT,
    note TEXT,
    search_text TEXT NOT NULL
  ) STRICT;
  CREATE INDEX medicine_doses_by_date ON medicine_doses (local_date);
  CREATE INDEX medicine_doses_by_medicine ON medicine_doses (medicine_id, local_date);

  CREATE TABLE custom_options (
    id TEXT PRIMARY KEY,
    option_group TEXT NOT NULL CHECK (option_group IN ('sensations', 'contexts', 'factors')),
    label TEXT NOT NULL CHECK (length(label) BETWEEN 1 AND 40),
    removed INTEGER NOT NULL CHECK (removed IN (0, 1))
  ) STRICT;

  CREATE TABLE profile (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    name TEXT,
    about TEXT
  ) STRICT;
  `,
];
