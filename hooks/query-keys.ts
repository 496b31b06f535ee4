// The first element of each query key that a catalogue sync invalidates.

export const CATALOGUE_KEY = 'catalogue';
export const DOCUMENTS_KEY = 'documents';
export const SCAN_RECORDS_KEY = 'scanRecords';
