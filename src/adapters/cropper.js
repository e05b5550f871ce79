import { Platform } from 'react-native';
import ImageCropPicker from 'react-native-image-crop-picker';
import { convertToFileUri } from './fileUris';

// iOS fits the result into this size, 200 × 200 by default, and starts with its ratio, here a photo's.
// Android would stretch the result to this size and write it to external storage, so it gets none.
const IOS_OUTPUT_SIZE = { width: 2100, height: 2800 };

export const cropper = {
  cropImage: async (image, { title, confirmLabel, cancelLabel }) => {
    try {
      const { path } = await ImageCropPicker.openCropper({
        path: image.uri,
        mediaType: 'photo',
        freeStyleCropEnabled: true,
        compressImageQuality: 1,
        cropperToolbarTitle: title,
        cropperChooseText: confirmLabel,
        cropperCancelText: cancelLabel,
        ...(Platform.OS === 'ios' && IOS_OUTPUT_SIZE),
      });
      return { uri: convertToFileUri(path) };
    } catch (error) {
      if (error.code === 'E_PICKER_CANCELLED') {
        return null;
      }
      throw error;
    }
  },
};
