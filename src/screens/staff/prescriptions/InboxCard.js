import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getStaffPageSource } from '../../../api/staffPrescriptions';
import Card from '../../../components/Card';
import PrescriptionRow from '../../../components/prescriptions/PrescriptionRow';
import StatusBadge from '../../../components/prescriptions/StatusBadge';
import { formatCalendarDate } from '../../../utils/dates';
import { formatFullName } from '../../../utils/names';
import { isInProgress } from '../../../utils/prescriptions';
import PatientNote from './PatientNote';
import RepeatBadge from './RepeatBadge';
import WaitingTimeBadge from './WaitingTimeBadge';

const InboxCard = ({ prescription, isSearchResult = false }) => {
  const {
    id: prescriptionId,
    status,
    patient,
    note,
    pageCount,
    firstPageId,
    handlerName,
    isRepeat,
  } = prescription;
  const { t } = useTranslation('staffPrescriptions');
  const navigation = useNavigation();
  const details = [
    t('profiles:born', { date: formatCalendarDate(patient.birthDate) }),
    firstPageId && t('prescriptions:pageCount', { count: pageCount }),
  ];

  return (
    <Card
      onPress={() =>
        navigation.navigate('StaffPrescription', { prescriptionId })
      }
    >
      <PrescriptionRow
        thumbnail={
          firstPageId &&
          getStaffPageSource({
            prescriptionId,
            pageId: firstPageId,
            size: 'thumbnail',
          })
        }
        title={formatFullName(patient)}
        lines={[
          details.filter(Boolean).join(' · '),
          handlerName && t('handledBy', { name: handlerName }),
        ]}
        badge={
          isInProgress(status) && !isSearchResult ? (
            <WaitingTimeBadge prescription={prescription} />
          ) : (
            <StatusBadge status={status} />
          )
        }
      />
      {isRepeat && <RepeatBadge />}
      {note && <PatientNote note={note} numberOfLines={2} />}
    </Card>
  );
};

export default InboxCard;
