import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import useAdapters from '../../hooks/useAdapters';
import usePermission from '../../hooks/usePermission';
import { showErrorToast } from '../../utils/toasts';
import CameraUnavailable from './CameraUnavailable';
import Viewfinder from './Viewfinder';

/** Passes one photo, or up to `galleryLimit` gallery images, to the async `onImages`. */
const PhotoCapture = ({ hint, galleryLimit, onImages }) => {
  const { t } = useTranslation('scan');
  const { gallery } = useAdapters();
  const permission = usePermission('camera');
  const [hasCamera, setHasCamera] = useState(true);
  const isDenied = permission === 'denied' || permission === 'blocked';

  const acceptImages = async getImages => {
    try {
      const images = await getImages();
      if (images.length > 0) {
        await onImages(images);
      }
    } catch {
      showErrorToast(t('camera.imageFailed'));
    }
  };
  const openGallery = () =>
    acceptImages(() => gallery.pickImages({ limit: galleryLimit }));

  if (isDenied || !hasCamera) {
    return (
      <CameraUnavailable isDenied={isDenied} onOpenGallery={openGallery} />
    );
  }
  return (
    <Viewfinder
      hint={hint}
      hasPermission={permission === 'granted'}
      onCapture={camera => acceptImages(async () => [await camera.takePhoto()])}
      onOpenGallery={openGallery}
      onUnavailable={() => setHasCamera(false)}
    />
  );
};

export default PhotoCapture;
