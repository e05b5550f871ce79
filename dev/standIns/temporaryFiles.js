const blobsByUri = new Map();

export const createImage = blob => {
  const uri = URL.createObjectURL(blob);
  blobsByUri.set(uri, blob);
  return { uri };
};

export const getBlob = uri => {
  if (!blobsByUri.has(uri)) {
    throw new Error(`No temporary file has the uri ${uri}`);
  }
  return blobsByUri.get(uri);
};

const removeFile = uri => {
  URL.revokeObjectURL(uri);
  blobsByUri.delete(uri);
};

export const temporaryFiles = {
  readBytes: async uri => new Uint8Array(await getBlob(uri).arrayBuffer()),
  remove: async uri => removeFile(uri),
  removeAll: async () => [...blobsByUri.keys()].forEach(removeFile),
};
