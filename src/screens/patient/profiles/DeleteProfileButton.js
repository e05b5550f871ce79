import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import { deleteProfile } from '../../../sync/profiles';
import { showErrorToast, showSuccessToast } from '../../../utils/toasts';

const DeleteProfileButton = ({ profile, onDeleted }) => {
  const { t } = useTranslation('profiles', { keyPrefix: 'delete' });
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = profile.firstName;

  const confirmDeletion = async () => {
    try {
      await dispatch(deleteProfile(profile.id));
      setIsConfirming(false);
      showSuccessToast(t('success', { name }));
      onDeleted();
    } catch (error) {
      showErrorToast(error);
    }
  };

  return (
    <>
      <Button
        variant="dangerText"
        icon="trash-can-outline"
        label={t('action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        title={t('title', { name })}
        message={t('message')}
        confirmLabel={t('confirm')}
        onConfirm={confirmDeletion}
        onClose={() => setIsConfirming(false)}
      >
        <Banner tone="warning" message={t('inProgress')} />
      </ConfirmSheet>
    </>
  );
};

export default DeleteProfileButton;
