import { useTranslation } from 'react-i18next';
import ConfirmButton from './ConfirmButton';
import IconButton from './IconButton';

/** A header action that confirms with `title` and `message`, runs `onDelete` and shows the error that it throws. */
const DeleteButton = ({ label, title, message, onDelete }) => {
  const { t } = useTranslation();

  return (
    <ConfirmButton
      Trigger={IconButton}
      icon="trash-can-outline"
      label={label}
      confirmation={{ title, message, confirmLabel: t('actions.delete') }}
      onConfirm={onDelete}
    />
  );
};

export default DeleteButton;
