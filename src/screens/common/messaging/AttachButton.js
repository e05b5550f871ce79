import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import IconButton from '../../../components/IconButton';
import ActionSheet from '../../../components/sheets/ActionSheet';
import useAdapters from '../../../hooks/useAdapters';
import { compressImage } from '../../../sync/images';
import { showErrorToast } from '../../../utils/toasts';

/** Sets the route parameter `image` to a photo from the camera or the gallery. */
const AttachButton = () => {
  const { t } = useTranslation('messaging');
  const navigation = useNavigation();
  const route = useRoute();
  const dispatch = useDispatch();
  const { gallery } = useAdapters();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const pickImage = async () => {
    try {
      const [image] = await gallery.pickImages({ limit: 1 });
      if (image) {
        navigation.setParams({ image: await dispatch(compressImage(image)) });
      }
    } catch {
      showErrorToast(t('scan:camera.imageFailed'));
    }
  };

  return (
    <>
      <IconButton
        icon="image-plus-outline"
        color="textMuted"
        label={t('composer.addPhoto')}
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        isVisible={isSheetVisible}
        title={t('composer.addPhoto')}
        actions={[
          {
            label: t('composer.camera'),
            icon: 'camera-outline',
            onPress: () =>
              navigation.navigate('MessageCamera', {
                returnRouteName: route.name,
              }),
          },
          {
            label: t('scan:camera.gallery'),
            icon: 'image-multiple-outline',
            onPress: pickImage,
          },
        ]}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
};

export default AttachButton;
