/** SQLite splits text only as JSON. No token holds a character that JSON escapes. */
function splitAtSpaces(column: string): string {
  return `json_each('["' || replace(trim(${column}), ' ', '","') || '"]')`;
}

export const createCatalogueTables = [
  `CREATE TABLE boiler_models (
    row_id INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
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
  `CREATE INDEX boiler_models_sort_key ON boiler_models (sort_key)`,
  `CREATE INDEX boiler_models_manufacturer ON boiler_models (manufacturer, is_hidden)`,
  `CREATE INDEX boiler_models_range_name ON boiler_models (range_name, is_hidden)`,
  `CREATE VIEW visible_boiler_models AS SELECT * FROM boiler_models WHERE is_hidden = 0`,
  `CREATE TABLE search_tokens (
    token TEXT NOT NULL,
    model_row_id INTEGER NOT NULL,
    PRIMARY KEY (token, model_row_id)
  ) WITHOUT ROWID`,
  `CREATE TRIGGER insert_search_tokens AFTER INSERT ON boiler_models BEGIN
    INSERT INTO search_tokens SELECT DISTINCT value, new.row_id FROM ${splitAtSpaces('new.search_text')};
  END`,
  `CREATE TRIGGER delete_search_tokens AFTER DELETE ON boiler_models BEGIN
    DELETE FROM search_tokens
    WHERE model_row_id = old.row_id AND token IN (SELECT value FROM ${splitAtSpaces('old.search_text')});
  END`,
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
