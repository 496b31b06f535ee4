export const createJobTables: string[] = [];
