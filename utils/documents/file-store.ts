export interface FileStore {
  getFreeBytes: () => Promise<number>;
}
