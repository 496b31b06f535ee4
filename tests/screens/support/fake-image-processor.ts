const SOURCE_SIZE = { width: 3000, height: 4000 };

/** Treats every photo as 12 MP. `photoUris` holds the temporary files that have not been deleted. */
export function createFakeImageProcessor() {
  const photoUris = new Set();
  let photoCount = 0;
  return {
    photoUris,
    transformPhoto: async (sourceUri, getTransform) => {
      const transform = getTransform(SOURCE_SIZE);
      const uri = `file:///photo-${++photoCount}-rotated-${transform.rotationDegrees ?? 0}.jpg`;
      photoUris.add(sourceUri).add(uri);
      return { uri, ...(transform.resize ?? SOURCE_SIZE) };
    },
    openPhoto: async (uri) => new Blob([uri]),
    deletePhoto: (uri) => photoUris.delete(uri),
    deleteAllPhotos: () => photoUris.clear(),
  };
}
