const selectCatalogueDocuments = `
  SELECT document.id, 'catalogue', document.boiler_model_id, model.manufacturer, document.title, document.kind,
    document.size_bytes, document.content_hash, coalesce(download.download_state, 'none'), download.failure,
    stored.content_hash, coalesce(stored.last_page, 1)
  FROM documents AS document
  JOIN boiler_models AS model ON model.id = document.boiler_model_id
  LEFT JOIN detached_documents AS detached ON detached.document_id = document.id
  LEFT JOIN document_downloads AS download ON download.content_hash = document.content_hash AND detached.document_id IS NULL
  LEFT JOIN document_copies AS copy ON copy.document_id = document.id AND detached.document_id IS NULL
  LEFT JOIN document_downloads AS stored ON stored.download_state = 'ready'
    AND stored.content_hash = iif(download.download_state = 'ready', document.content_hash, copy.content_hash)`;

const selectWithdrawnDocuments = `
  SELECT content_hash, 'withdrawn', NULL, manufacturer, title, NULL,
    size_bytes, content_hash, 'ready', NULL,
    content_hash, last_page
  FROM document_downloads
  WHERE download_state = 'ready'
    AND content_hash NOT IN (SELECT content_hash FROM documents)
    AND content_hash NOT IN (SELECT content_hash FROM document_copies WHERE document_id IN (SELECT id FROM documents))`;

const selectAddedDocuments = `
  SELECT document.id, 'added', model.id, model.manufacturer, title, NULL,
    size_bytes, content_hash, iif(is_missing, 'failed', 'ready'), iif(is_missing, 'FILE_MISSING', NULL),
    iif(is_missing, NULL, content_hash), last_page
  FROM user_documents AS document
  JOIN user_document_links AS link ON link.user_document_id = document.id
  JOIN boiler_models AS model ON model.id = link.boiler_model_id`;

export const createDocumentTables = [
  `CREATE TABLE document_downloads (
    content_hash TEXT PRIMARY KEY,
    document_id TEXT NOT NULL,
    manufacturer TEXT NOT NULL,
    title TEXT NOT NULL,
    size_bytes INTEGER NOT NULL,
    download_state TEXT NOT NULL,
    failure TEXT,
    priority INTEGER NOT NULL,
    last_page INTEGER NOT NULL DEFAULT 1
  )`,
  `CREATE TABLE document_copies (
    document_id TEXT PRIMARY KEY,
    content_hash TEXT NOT NULL REFERENCES document_downloads ON DELETE CASCADE
  )`,
  `CREATE INDEX document_copies_content_hash ON document_copies (content_hash)`,
  `CREATE TABLE detached_documents (
    document_id TEXT PRIMARY KEY,
    content_hash TEXT NOT NULL REFERENCES document_downloads ON DELETE CASCADE
  )`,
  `CREATE TABLE user_documents (
    id TEXT PRIMARY KEY,
    content_hash TEXT NOT NULL UNIQUE,
    title TEXT NOT NULL,
    size_bytes INTEGER NOT NULL,
    is_missing INTEGER NOT NULL DEFAULT 0,
    last_page INTEGER NOT NULL DEFAULT 1
  )`,
  `CREATE TABLE user_document_links (
    user_document_id TEXT NOT NULL REFERENCES user_documents ON DELETE CASCADE,
    boiler_model_id TEXT NOT NULL,
    PRIMARY KEY (user_document_id, boiler_model_id)
  )`,
  `CREATE VIEW library_documents (
    id, origin, boiler_model_id, manufacturer, title, kind,
    size_bytes, content_hash, download_state, failure,
    stored_hash, last_page
  ) AS ${selectCatalogueDocuments} UNION ALL ${selectWithdrawnDocuments} UNION ALL ${selectAddedDocuments}`,
];
