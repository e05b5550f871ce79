/** Native libraries return a bare path on one platform and a `file://` URI on the other. */
export const convertToFileUri = pathOrUri =>
  pathOrUri.startsWith('/') ? `file://${pathOrUri}` : pathOrUri;
