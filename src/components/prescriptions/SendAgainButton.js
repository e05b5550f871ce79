import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRepeatPrescriptionMutation } from '../../api/prescriptions';
import useAdapters from '../../hooks/useAdapters';
import { formatCalendarDate, getTodayDate } from '../../utils/dates';
import { showSuccessToast } from '../../utils/toasts';
import Banner from '../Banner';
import Button from '../Button';
import ErrorBanner from '../ErrorBanner';
import ConfirmSheet from '../sheets/ConfirmSheet';

const SendAgainButton = ({ prescription, pharmacyName, ...buttonProps }) => {
  const { id: prescriptionId, validUntil } = prescription;
  const { t } = useTranslation('prescriptions');
  const { haptics, ids } = useAdapters();
  const navigation = useNavigation();
  const [repeatPrescription, { error, reset }] =
    useRepeatPrescriptionMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  // Kept across attempts, so that a retry after a lost response makes no second copy.
  const [copyId, setCopyId] = useState(() => ids.createUuid());

  const closeSheet = () => {
    setIsConfirming(false);
    reset();
  };

  const submitRepeat = async () => {
    const { data: copy } = await repeatPrescription({
      prescriptionId,
      body: { id: copyId },
    });
    if (!copy) {
      return;
    }
    closeSheet();
    setCopyId(ids.createUuid());
    haptics.notifySuccess();
    showSuccessToast(t('repeat.success'));
    navigation.navigate('PrescriptionDetail', { prescriptionId: copy.id });
  };

  return (
    <>
      <Button
        icon="repeat"
        label={t('repeat.action')}
        onPress={() => setIsConfirming(true)}
        {...buttonProps}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('repeat.title')}
        message={t('repeat.message', { pharmacy: pharmacyName })}
        confirmLabel={t('confirm.action')}
        onConfirm={submitRepeat}
        onClose={closeSheet}
      >
        {validUntil && validUntil < getTodayDate() && (
          <Banner
            tone="warning"
            message={t('repeat.expired', {
              date: formatCalendarDate(validUntil),
            })}
          />
        )}
        <ErrorBanner error={error} />
      </ConfirmSheet>
    </>
  );
};

export default SendAgainButton;
