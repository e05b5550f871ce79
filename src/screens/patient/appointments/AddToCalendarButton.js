import { useTranslation } from 'react-i18next';

import { useDownloadCalendarFileMutation } from '../../../api/appointments';
import Button from '../../../components/Button';
import useAdapters from '../../../hooks/useAdapters';
import { showErrorToast } from '../../../utils/toasts';

const AddToCalendarButton = ({ appointmentId }) => {
  const { t } = useTranslation('appointments');
  const { sharing } = useAdapters();
  const [downloadCalendarFile] = useDownloadCalendarFileMutation();

  const shareCalendarFile = async () =>
    sharing.shareFile({
      name: t('calendar.fileName'),
      mimeType: 'text/calendar',
      content: await downloadCalendarFile({ appointmentId }).unwrap(),
    });

  return (
    <Button
      icon="calendar-export"
      label={t('calendar.action')}
      onPress={() => shareCalendarFile().catch(showErrorToast)}
    />
  );
};

export default AddToCalendarButton;
