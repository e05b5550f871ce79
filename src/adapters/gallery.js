import { launchImageLibrary } from 'react-native-image-picker';

export const gallery = {
  // The system photo picker needs no permission.
  pickImages: async ({ limit }) => {
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: limit,
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) {
      throw new Error(
        `The photo picker failed with code ${errorCode}: ${errorMessage}`,
      );
    }
    return assets.slice(0, limit).map(({ uri }) => ({ uri }));
  },
};
