import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import useAdapters from '../../../hooks/useAdapters';
import usePermission from '../../../hooks/usePermission';
import { selectScanPages } from '../../../redux/slices/scanSlice';
import { addPages, discardScan, replacePage } from '../../../sync/scanPages';
import { MAX_PAGE_COUNT } from '../../../utils/prescriptions';
import { showErrorToast } from '../../../utils/toasts';
import CameraUnavailable from './CameraUnavailable';
import Viewfinder from './Viewfinder';

/** Adds pages to the scan or, with the route parameter `retakeIndex`, replaces one. */
const ScanCameraScreen = ({ navigation, route }) => {
  const retakeIndex = route.params?.retakeIndex;
  const isRetake = retakeIndex !== undefined;
  const { t } = useTranslation('scan');
  const dispatch = useDispatch();
  const { gallery } = useAdapters();
  const permission = usePermission('camera');
  const [hasCamera, setHasCamera] = useState(true);
  const [initialPageCount] = useState(useSelector(selectScanPages).length);

  const acceptImages = async getImages => {
    try {
      const images = await getImages();
      if (images.length === 0) {
        return;
      }
      await dispatch(
        isRetake ? replacePage(retakeIndex, images[0]) : addPages(images),
      );
    } catch {
      showErrorToast(t('camera.imageFailed'));
      return;
    }

    if (navigation.isFocused()) {
      navigation.popTo('ScanReview');
    } else if (initialPageCount === 0) {
      // The user left during compression, so no review screen owns these pages.
      await dispatch(discardScan());
    }
  };

  const openGallery = () =>
    acceptImages(() =>
      gallery.pickImages({
        limit: isRetake ? 1 : MAX_PAGE_COUNT - initialPageCount,
      }),
    );

  const isDenied = permission === 'denied' || permission === 'blocked';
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
      {isDenied || !hasCamera ? (
        <CameraUnavailable isDenied={isDenied} onOpenGallery={openGallery} />
      ) : (
        <Viewfinder
          hasPermission={permission === 'granted'}
          onCapture={camera =>
            acceptImages(async () => [await camera.takePhoto()])
          }
          onOpenGallery={openGallery}
          onUnavailable={() => setHasCamera(false)}
        />
      )}
    </Screen>
  );
};

export default ScanCameraScreen;
