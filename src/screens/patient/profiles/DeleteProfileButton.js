import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import Banner from '../../../components/Banner';
import ConfirmButton from '../../../components/ConfirmButton';
import { deleteProfile } from '../../../sync/profiles';
import { showSuccessToast } from '../../../utils/toasts';

const DeleteProfileButton = ({ profile, onDeleted }) => {
  const { t } = useTranslation('profiles', { keyPrefix: 'delete' });
  const dispatch = useDispatch();
  const name = profile.firstName;

  const submitDeletion = async () => {
    await dispatch(deleteProfile(profile.id));
    showSuccessToast(t('success', { name }));
    onDeleted();
  };

  return (
    <ConfirmButton
      variant="dangerText"
      icon="trash-can-outline"
      label={t('action')}
      confirmation={{
        title: t('title', { name }),
        message: t('message'),
        confirmLabel: t('confirm'),
        children: <Banner tone="warning" message={t('inProgress')} />,
      }}
      onConfirm={submitDeletion}
    />
  );
};

export default DeleteProfileButton;
