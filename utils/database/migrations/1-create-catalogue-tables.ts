export const createCatalogueTables = [
  `CREATE TABLE boiler_models (
    id TEXT PRIMARY KEY,
    manufacturer TEXT NOT NULL,
    model TEXT NOT NULL,
    gc_number TEXT,
    barcode_codes TEXT NOT NULL,
    fuel TEXT,
    boiler_type TEXT,
    min_kw REAL,
    max_kw REAL,
    expected_net_kw REAL,
    year_from INTEGER,
    year_to INTEGER,
    fd_rule_id TEXT,
    source TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    search_text TEXT NOT NULL,
    sort_key TEXT NOT NULL,
    joined_name TEXT NOT NULL,
    range_name TEXT NOT NULL,
    is_hidden INTEGER NOT NULL
  )`,
  `CREATE INDEX boiler_models_gc_number ON boiler_models (gc_number)`,
  `CREATE INDEX boiler_models_sort_key ON boiler_models (sort_key) WHERE is_hidden = 0`,
  `CREATE INDEX boiler_models_manufacturer ON boiler_models (manufacturer) WHERE is_hidden = 0`,
  `CREATE INDEX boiler_models_range_name ON boiler_models (range_name) WHERE is_hidden = 0`,
  `CREATE VIEW visible_boiler_models AS SELECT * FROM boiler_models WHERE is_hidden = 0`,
  `CREATE TABLE product_codes (
    boiler_model_id TEXT NOT NULL,
    code TEXT NOT NULL,
    PRIMARY KEY (boiler_model_id, code)
  ) WITHOUT ROWID`,
  `CREATE INDEX product_codes_code ON product_codes (code)`,
  `CREATE TABLE documents (
    id TEXT PRIMARY KEY,
    boiler_model_id TEXT NOT NULL,
    title TEXT NOT NULL,
    kind TEXT NOT NULL,
    remote_path TEXT NOT NULL,
    size_bytes INTEGER NOT NULL,
    version INTEGER NOT NULL,
    content_hash TEXT NOT NULL,
    updated_at TEXT NOT NULL
  )`,
  `CREATE INDEX documents_boiler_model_id ON documents (boiler_model_id)`,
  `CREATE INDEX documents_content_hash ON documents (content_hash)`,
  `CREATE TABLE fd_rules (
    id TEXT PRIMARY KEY,
    rule_json TEXT NOT NULL,
    updated_at TEXT NOT NULL
  )`,
  `CREATE TABLE catalogue_state (
    catalogue_version INTEGER NOT NULL,
    seed_revision TEXT,
    synced_at TEXT
  )`,
  `INSERT INTO catalogue_state (catalogue_version) VALUES (0)`,
];
