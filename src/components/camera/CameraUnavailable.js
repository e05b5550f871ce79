import { useTranslation } from 'react-i18next';

import Button from '../Button';
import EmptyState from '../EmptyState';
import SpotIllustration from '../illustrations/SpotIllustration';
import useAdapters from '../../hooks/useAdapters';

const CameraUnavailable = ({ isDenied, onOpenGallery }) => {
  const { t } = useTranslation('scan');
  const { permissions } = useAdapters();
  const cause = isDenied ? 'denied' : 'missing';

  return (
    <EmptyState
      illustration={
        <SpotIllustration icon="camera-off-outline" tone="primary" />
      }
      title={t(`camera.${cause}.title`)}
      message={t(`camera.${cause}.message`)}
      action={{
        label: t('camera.gallery'),
        icon: 'image-multiple-outline',
        onPress: onOpenGallery,
      }}
    >
      {isDenied && (
        <Button
          variant="text"
          label={t('common:actions.openSettings')}
          onPress={permissions.openSettings}
        />
      )}
    </EmptyState>
  );
};

export default CameraUnavailable;
