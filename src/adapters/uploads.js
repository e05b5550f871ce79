export const uploads = {
  // Expo's fetch rejects React Native's `{uri}` parts, and React Native's Blob takes no bytes.
  appendJpeg: (formData, fieldName, bytes) =>
    formData.append(fieldName, {
      name: 'image.jpg',
      type: 'image/jpeg',
      bytes: async () => bytes,
    }),
};
