import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useCreateReservationMutation } from '../../../api/reservations';
import useAdapters from '../../../hooks/useAdapters';
import useRecordId from '../../../hooks/useRecordId';
import { selectOpenReservation } from '../../../redux/selectors/reservations';
import { cartSubmitted, selectCart } from '../../../redux/slices/cartsSlice';

/** Submits the cart, and opens its reservation once it exists, even if the response was lost. */
const useCartSubmission = pharmacyId => {
  const { haptics, permissions } = useAdapters();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const cart = useSelector(state => selectCart(state, pharmacyId));
  const reservationId = useRecordId(cart.reservationId);
  const [createReservation, { error, isSuccess }] =
    useCreateReservationMutation();
  const reservation = useSelector(state =>
    selectOpenReservation(state, reservationId),
  );
  const isReserved = isSuccess || Boolean(reservation);

  useEffect(() => {
    if (isReserved) {
      haptics.notifySuccess();
      navigation.replace('Reservation', { reservationId });
      permissions.request('notifications');
    }
  }, [haptics, isReserved, navigation, permissions, reservationId]);

  const submitCart = () => {
    const lines = cart.lines.map(({ id, qty }) => ({ productId: id, qty }));
    dispatch(cartSubmitted({ pharmacyId, reservationId }));
    return createReservation({
      body: { id: reservationId, pharmacyId, lines },
    });
  };

  return { submitCart, isReserved, error };
};

export default useCartSubmission;
