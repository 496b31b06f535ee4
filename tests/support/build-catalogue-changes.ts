/** A last page of GET /catalogue with no rows. A test overrides the fields that it is about. */
export function buildCatalogueChanges(overrides = {}) {
  return {
    catalogueVersion: 1,
    hasMore: false,
    boilerModels: [],
    documents: [],
    fdRules: [],
    deletedBoilerModelIds: [],
    deletedDocumentIds: [],
    ...overrides,
  };
}
