import { createHash } from 'node:crypto';

/** A catalogue document whose file, `content`, is put on the fake API. A test overrides the fields that it is about. */
export function publishManual(api, { id = 'manual', content = `%PDF-${id}`, ...overrides } = {}) {
  const remotePath = `/documents/${id}/file`;
  api.documentFiles.set(remotePath, content);
  return {
    id,
    boilerModelId: 'Combi 24',
    title: id,
    kind: 'installation',
    remotePath,
    sizeBytes: content.length,
    version: 1,
    contentHash: createHash('sha256').update(content).digest('hex'),
    updatedAt: '2026-01-01T00:00:00.000Z',
    ...overrides,
  };
}

/** What the file picker returns, with its temporary copy in the in-memory `fileStore`. */
export function createPickedFile(fileStore, { name = 'Added.pdf', content = '%PDF-added', ...overrides } = {}) {
  const uri = `cache/${name}`;
  fileStore.files.set(uri, Uint8Array.from(Buffer.from(content)));
  return { uri, name, sizeBytes: content.length, deleteCopy: () => fileStore.files.delete(uri), ...overrides };
}
