import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import { selectIsOnline } from '../../../redux/slices/connectionSlice';
import { formatDayAndTimeParts } from '../../../utils/dates';
import { getErrorCode } from '../../../utils/errors';
import { showErrorToast } from '../../../utils/toasts';

const UNAVAILABLE_SLOT_CODES = ['slot_taken', 'slot_too_soon'];

/** Runs `onConfirm(slot)` and shows what it throws. A clash clears the slot and no other choice. */
const ConfirmSlotButton = ({ selection, labelKey, onConfirm }) => {
  const { slot, clearSlot } = selection;
  const { t } = useTranslation('appointments');
  const isOnline = useSelector(selectIsOnline);

  const confirmSlot = () =>
    onConfirm(slot).catch(error => {
      showErrorToast(error);
      if (UNAVAILABLE_SLOT_CODES.includes(getErrorCode(error))) {
        clearSlot();
      }
    });

  return (
    <>
      {!isOnline && (
        <Banner
          tone="neutral"
          icon="cloud-off-outline"
          message={t('booking.needsConnection')}
        />
      )}
      <Button
        label={
          slot
            ? t(labelKey, formatDayAndTimeParts(slot.startsAt))
            : t('slots.chooseTime')
        }
        disabled={!slot || !isOnline}
        onPress={confirmSlot}
      />
    </>
  );
};

export default ConfirmSlotButton;
