import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOpenStaffThreadMutation } from '../../api/messaging';
import { showErrorToast } from '../../utils/toasts';
import IconButton from '../IconButton';

/** Opens the thread with the patient of a prescription, a reservation or an appointment. */
const MessagePatientButton = ({ recordKind, recordId, reference }) => {
  const { t } = useTranslation('messaging');
  const navigation = useNavigation();
  const [openStaffThread, { isLoading }] = useOpenStaffThreadMutation();

  const openThread = async () => {
    const { data, error } = await openStaffThread({
      body: { recordKind, recordId },
    });
    if (error) {
      showErrorToast(error);
    } else {
      navigation.navigate('StaffThread', { threadId: data.id, reference });
    }
  };

  return (
    <IconButton
      icon="message-text-outline"
      label={t('messagePatient')}
      disabled={isLoading}
      onPress={openThread}
    />
  );
};

export default MessagePatientButton;
