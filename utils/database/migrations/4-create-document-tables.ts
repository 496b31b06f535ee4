export const createDocumentTables: string[] = [];
