import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import PhotoCapture from '../../../components/camera/PhotoCapture';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { compressImage } from '../../../sync/images';

/** Returns to the thread `returnRouteName` with the photo as its `image` parameter. */
const MessageCameraScreen = ({ navigation, route }) => {
  const { t } = useTranslation('messaging');
  const dispatch = useDispatch();

  const attachImage = async ([original]) => {
    const image = await dispatch(compressImage(original));
    navigation.popTo(route.params.returnRouteName, { image }, { merge: true });
  };

  return (
    <Screen header={<ScreenHeader title={t('composer.addPhoto')} />}>
      <PhotoCapture
        hint={t('composer.cameraHint')}
        galleryLimit={1}
        onImages={attachImage}
      />
    </Screen>
  );
};

export default MessageCameraScreen;
