import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import PhotoCapture from '../../../components/camera/PhotoCapture';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { selectScanPages } from '../../../redux/slices/scanSlice';
import { addPages, discardScan, replacePage } from '../../../sync/scanPages';
import { MAX_PAGE_COUNT } from '../../../utils/prescriptions';

/** Adds pages to the scan or, with the route parameter `retakeIndex`, replaces one. */
const ScanCameraScreen = ({ navigation, route }) => {
  const retakeIndex = route.params?.retakeIndex;
  const isRetake = retakeIndex !== undefined;
  const { t } = useTranslation('scan');
  const dispatch = useDispatch();
  const [initialPageCount] = useState(useSelector(selectScanPages).length);

  const storePages = async images => {
    await dispatch(
      isRetake ? replacePage(retakeIndex, images[0]) : addPages(images),
    );
    if (navigation.isFocused()) {
      navigation.popTo('ScanReview');
    } else if (initialPageCount === 0) {
      // The user left during compression, so no review screen owns these pages.
      await dispatch(discardScan());
    }
  };

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('camera.title')}
          subtitle={t('page', {
            number: (retakeIndex ?? initialPageCount) + 1,
          })}
        />
      }
    >
      <PhotoCapture
        hint={t('camera.hint')}
        galleryLimit={isRetake ? 1 : MAX_PAGE_COUNT - initialPageCount}
        onImages={storePages}
      />
    </Screen>
  );
};

export default ScanCameraScreen;
