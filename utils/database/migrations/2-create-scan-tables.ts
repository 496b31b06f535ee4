export const createScanTables = [
  `CREATE TABLE scan_records (
    id TEXT PRIMARY KEY,
    created_at TEXT NOT NULL,
    source TEXT NOT NULL,
    engine TEXT NOT NULL,
    raw_text TEXT NOT NULL,
    manufacturer TEXT,
    model TEXT,
    gc_number TEXT,
    serial TEXT,
    fd_code TEXT,
    matched_model_id TEXT
  )`,
  `CREATE TABLE recent_boilers (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    boiler_model_id TEXT NOT NULL UNIQUE
  )`,
];
