const CONTENT_TABLES = `
  CREATE TABLE categories (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    icon TEXT NOT NULL,
    parent_id TEXT,
    sort_order INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE places (
    id TEXT PRIMARY KEY,
    category_id TEXT NOT NULL,
    name TEXT NOT NULL,
    description TEXT NOT NULL,
    description_credit TEXT,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    street TEXT NOT NULL,
    postcode TEXT NOT NULL,
    city TEXT NOT NULL,
    phone TEXT,
    email TEXT,
    website TEXT,
    is_business INTEGER NOT NULL,
    wheelchair TEXT,
    keywords_json TEXT NOT NULL,
    hours_text TEXT,
    updated_at TEXT NOT NULL
  ) STRICT;

  CREATE TABLE opening_hours (
    place_id TEXT NOT NULL REFERENCES places ON DELETE CASCADE,
    sort_order INTEGER NOT NULL,
    weekday INTEGER NOT NULL,
    opens TEXT NOT NULL,
    closes TEXT NOT NULL,
    note TEXT,
    PRIMARY KEY (place_id, sort_order)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE special_hours (
    place_id TEXT NOT NULL REFERENCES places ON DELETE CASCADE,
    sort_order INTEGER NOT NULL,
    start_date TEXT NOT NULL,
    end_date TEXT NOT NULL,
    opens TEXT,
    closes TEXT,
    note TEXT,
    PRIMARY KEY (place_id, sort_order)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE images (
    place_id TEXT NOT NULL REFERENCES places ON DELETE CASCADE,
    sort_order INTEGER NOT NULL,
    id TEXT NOT NULL,
    url TEXT NOT NULL,
    byte_size INTEGER NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    thumbnail_url TEXT NOT NULL,
    thumbnail_byte_size INTEGER NOT NULL,
    caption TEXT,
    credit TEXT,
    PRIMARY KEY (place_id, sort_order)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE town (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    details_json TEXT NOT NULL DEFAULT 'null',
    archives_json TEXT NOT NULL DEFAULT '[]'
  ) STRICT;
  INSERT INTO town (id) VALUES (1);`;

const SYNC_TABLES = `
  CREATE TABLE sync_state (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    content_version INTEGER NOT NULL DEFAULT 0,
    revision_id TEXT,
    last_sync_at TEXT,
    status TEXT NOT NULL DEFAULT 'idle' CHECK (status IN ('idle', 'syncing', 'failed')),
    last_error TEXT,
    is_storage_cleared INTEGER NOT NULL DEFAULT 0
  ) STRICT;
  INSERT INTO sync_state (id) VALUES (1);

  CREATE TABLE cached_images (
    local_path TEXT PRIMARY KEY,
    byte_size INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE unpacked_archives (
    directory_path TEXT NOT NULL,
    sha256 TEXT NOT NULL,
    part_name TEXT NOT NULL,
    byte_size INTEGER NOT NULL,
    entry_paths_json TEXT NOT NULL,
    is_installed INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (directory_path, sha256)
  ) STRICT;

  CREATE TABLE removal_notices (
    place_id TEXT PRIMARY KEY,
    place_name TEXT NOT NULL,
    category_id TEXT NOT NULL,
    category_name TEXT NOT NULL
  ) STRICT;`;

// No foreign key leads to places: a favourite or note outlives a place that a full snapshot lacks.
const USER_TABLES = `
  CREATE TABLE favourites (
    id TEXT PRIMARY KEY,
    place_id TEXT NOT NULL UNIQUE,
    created_at TEXT NOT NULL
  ) STRICT;

  CREATE TABLE notes (
    id TEXT PRIMARY KEY,
    place_id TEXT NOT NULL UNIQUE,
    text TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT;

  CREATE TABLE feedback_messages (
    id TEXT PRIMARY KEY,
    topic TEXT NOT NULL,
    body TEXT NOT NULL,
    reply_email TEXT,
    state TEXT NOT NULL DEFAULT 'queued' CHECK (state IN ('queued', 'sent', 'failed')),
    attempt_count INTEGER NOT NULL DEFAULT 0,
    created_at TEXT NOT NULL
  ) STRICT;`;

export const CREATE_TABLES = CONTENT_TABLES + SYNC_TABLES + USER_TABLES;
