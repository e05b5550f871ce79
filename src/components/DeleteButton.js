import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../utils/toasts';
import IconButton from './IconButton';
import ConfirmSheet from './sheets/ConfirmSheet';

/** A header action that confirms with `title` and `message`, runs `onDelete` and shows the error that it throws. */
const DeleteButton = ({ label, title, message, onDelete }) => {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  const confirmDeletion = async () => {
    await onDelete().catch(showErrorToast);
    setIsConfirming(false);
  };

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={title}
        message={message}
        confirmLabel={t('actions.delete')}
        isDestructive
        onConfirm={confirmDeletion}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
};

export default DeleteButton;
