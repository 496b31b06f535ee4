/** A fictitious catalogue row. A test overrides the fields that it is about. */
export function buildBoilerModel(overrides = {}) {
  return {
    id: 'testmake-combi-30',
    manufacturer: 'Testmake',
    model: 'Combi 30',
    gcNumber: '47-999-01',
    barcodeCodes: [],
    fuel: 'natural gas',
    boilerType: 'combi',
    minKw: null,
    maxKw: 24,
    expectedNetKw: null,
    yearFrom: 2015,
    yearTo: null,
    fdRuleId: null,
    source: 'operator',
    updatedAt: '2026-01-01T00:00:00.000Z',
    ...overrides,
  };
}
