import { useTranslation } from 'react-i18next';

import {
  useClearFavouritePharmacyMutation,
  useSetFavouritePharmacyMutation,
} from '../../../api/pharmacies';
import IconButton from '../../../components/IconButton';
import useFavouritePharmacy from '../../../hooks/useFavouritePharmacy';
import usePendingAction from '../../../hooks/usePendingAction';
import { showErrorToast, showSuccessToast } from '../../../utils/toasts';

const FavouriteButton = ({ pharmacy }) => {
  const { t } = useTranslation('pharmacies');
  const isFavourite = useFavouritePharmacy()?.id === pharmacy.id;
  const [setFavourite] = useSetFavouritePharmacyMutation();
  const [clearFavourite] = useClearFavouritePharmacyMutation();

  const [toggleFavourite, isPending] = usePendingAction(() => {
    const request = isFavourite
      ? clearFavourite()
      : setFavourite({ body: { pharmacyId: pharmacy.id } });
    const message = t(isFavourite ? 'favourite.removed' : 'favourite.added');
    return request
      .unwrap()
      .then(() => showSuccessToast(message), showErrorToast);
  });

  return (
    <IconButton
      icon={isFavourite ? 'heart' : 'heart-outline'}
      color={isFavourite ? 'primaryText' : 'text'}
      label={t(isFavourite ? 'favourite.remove' : 'favourite.add')}
      disabled={isPending || (!isFavourite && !pharmacy.offersApp)}
      onPress={toggleFavourite}
    />
  );
};

export default FavouriteButton;
