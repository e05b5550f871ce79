import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useDispatch } from 'react-redux';

import {
  useDeleteProductPhotoMutation,
  useSetProductArchivedMutation,
} from '../../../api/products';
import DeleteButton from '../../../components/DeleteButton';
import SwitchRow from '../../../components/form/SwitchRow';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import useAdapters from '../../../hooks/useAdapters';
import usePendingAction from '../../../hooks/usePendingAction';
import { saveProductPhoto } from '../../../sync/productPhotos';
import { showErrorToast } from '../../../utils/toasts';

const ProductSettings = ({
  product: { id: productId, isArchived, photoId, stock },
}) => {
  const { t } = useTranslation('products');
  const { gallery } = useAdapters();
  const dispatch = useDispatch();
  const [deletePhoto] = useDeleteProductPhotoMutation();
  const [setArchived, { isLoading: isArchiving }] =
    useSetProductArchivedMutation();

  const [choosePhoto, isUploading] = usePendingAction(async () => {
    try {
      const [image] = await gallery.pickImages({ limit: 1 });
      if (image) {
        await dispatch(saveProductPhoto(productId, image));
      }
    } catch (error) {
      showErrorToast(error);
    }
  });

  const toggleArchived = () =>
    setArchived({ productId, body: { isArchived: !isArchived } })
      .unwrap()
      .catch(showErrorToast);

  return (
    <RowGroup>
      <ListRow
        icon="package-variant-closed"
        tone="primary"
        title={t('stock.available', { count: stock })}
        subtitle={t('stock.note')}
      />
      <ListRow
        icon="image-plus-outline"
        tone="info"
        title={t(photoId ? 'photo.replace' : 'photo.add')}
        aria-busy={isUploading}
        trailing={isUploading ? <ActivityIndicator /> : undefined}
        onPress={choosePhoto}
      />
      {photoId && (
        <ListRow
          icon="image-remove-outline"
          title={t('photo.delete')}
          trailing={
            <DeleteButton
              label={t('photo.delete')}
              title={t('photo.deleteTitle')}
              message={t('photo.deleteMessage')}
              onDelete={() => deletePhoto({ productId }).unwrap()}
            />
          }
        />
      )}
      <SwitchRow
        icon="archive-outline"
        title={t('archive.title')}
        subtitle={t('archive.note')}
        value={isArchived}
        disabled={isArchiving}
        onChange={toggleArchived}
      />
    </RowGroup>
  );
};

export default ProductSettings;
