const VERSION_1 = `
  CREATE TABLE projects (
    id TEXT PRIMARY KEY,
    archived_at INTEGER,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    name_key TEXT NOT NULL,
    client_key TEXT NOT NULL,
    search_text TEXT NOT NULL,
    section_search_text TEXT NOT NULL DEFAULT '',
    name TEXT NOT NULL,
    client_name TEXT NOT NULL,
    site_address TEXT NOT NULL,
    notes TEXT NOT NULL
  ) STRICT;
  CREATE INDEX projects_by_updated ON projects (archived_at IS NOT NULL, updated_at DESC, id);
  CREATE INDEX projects_by_name ON projects (archived_at IS NOT NULL, name_key, id);
  CREATE INDEX projects_by_client
    ON projects (archived_at IS NOT NULL, client_key = '', client_key, name_key, id);
  CREATE INDEX projects_of_client ON projects (client_key, updated_at, client_name);

  CREATE TABLE sections (
    id TEXT PRIMARY KEY,
    project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
    sort_order INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    label TEXT NOT NULL,
    search_text TEXT NOT NULL,
    quantity INTEGER NOT NULL,
    baluster_height_mm REAL,
    post_count INTEGER,
    style_id TEXT,
    custom_width_mm REAL,
    custom_narrowest_width_mm REAL,
    code_rule_id TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('pass', 'fail', 'invalid')),
    reason TEXT,
    baluster_count INTEGER NOT NULL,
    clear_gap_mm REAL,
    on_center_mm REAL,
    computed_at INTEGER NOT NULL,
    center_marks_json TEXT NOT NULL,
    inputs_json TEXT NOT NULL,
    notes TEXT NOT NULL,
    CHECK ((style_id IS NULL) = (custom_width_mm IS NOT NULL)),
    CHECK ((style_id IS NULL) = (custom_narrowest_width_mm IS NOT NULL))
  ) STRICT;
  CREATE INDEX sections_by_project
    ON sections (project_id, sort_order, status, baluster_count, quantity);
  CREATE INDEX sections_by_style ON sections (style_id);
  CREATE INDEX sections_by_rule ON sections (code_rule_id);

  CREATE TABLE custom_styles (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    material TEXT NOT NULL,
    profile TEXT NOT NULL,
    width_mm REAL NOT NULL,
    narrowest_width_mm REAL NOT NULL,
    depth_mm REAL NOT NULL,
    default_length_mm REAL NOT NULL
  ) STRICT;

  CREATE TABLE custom_rules (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    citation TEXT NOT NULL,
    applies_to TEXT NOT NULL,
    max_opening_mm REAL NOT NULL,
    triangle_limit_mm REAL,
    triangle_citation TEXT
  ) STRICT;

  CREATE TABLE branding (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    company_name TEXT NOT NULL,
    license_line TEXT NOT NULL,
    contact_line TEXT NOT NULL,
    logo_path TEXT
  ) STRICT;

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    units TEXT,
    precision INTEGER,
    default_code_rule_id TEXT,
    paper_size TEXT
  ) STRICT;

  CREATE TABLE last_backup (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    created_at INTEGER NOT NULL,
    directory TEXT NOT NULL
  ) STRICT;
`;

/** Append only: the script at index i takes `user_version` from i to i + 1. */
export const MIGRATIONS: readonly string[] = [VERSION_1];
