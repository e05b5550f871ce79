import { useTranslation } from 'react-i18next';

import {
  getStaffPageSource,
  useGetStaffPrescriptionQuery,
} from '../../../api/staffPrescriptions';
import Banner from '../../../components/Banner';
import Card from '../../../components/Card';
import MessagePatientButton from '../../../components/messaging/MessagePatientButton';
import OfflineNotice from '../../../components/OfflineNotice';
import PageThumbnails from '../../../components/prescriptions/PageThumbnails';
import StatusTimeline from '../../../components/prescriptions/StatusTimeline';
import QueryBoundary from '../../../components/QueryBoundary';
import ScreenHeader from '../../../components/ScreenHeader';
import ScrollScreen from '../../../components/ScrollScreen';
import useRealtimeRoom from '../../../hooks/useRealtimeRoom';
import { formatCalendarDate, getAge } from '../../../utils/dates';
import { formatFullName } from '../../../utils/names';
import {
  buildPageSources,
  isAwaitingPreparation,
} from '../../../utils/prescriptions';
import { getQueryData } from '../../../utils/queries';
import HandlingCard from './HandlingCard';
import PatientNote from './PatientNote';
import ProgressCard from './ProgressCard';
import SevereAllergyBanners from './SevereAllergyBanners';
import SharedRecordCard from './SharedRecordCard';
import StatusActions from './StatusActions';
import useSharedRecordQuery from './useSharedRecordQuery';
import ProgressSkeleton from '../../../components/skeletons/ProgressSkeleton';
import GroupSkeleton from '../../../components/skeletons/GroupSkeleton';
import Skeleton from '../../../components/Skeleton';

const SKELETON = (
  <>
    <ProgressSkeleton />
    <Card>
      <Skeleton width="48%" height={216} />
    </Card>
    <GroupSkeleton rowCount={3} leading={null} hasBadge />
  </>
);

const StaffPrescriptionScreen = ({ route }) => {
  const { prescriptionId } = route.params;
  const { t } = useTranslation('staffPrescriptions');
  const query = useGetStaffPrescriptionQuery({ prescriptionId });
  useRealtimeRoom(`prescription:${prescriptionId}`);
  const prescription = getQueryData(query);
  const patient = prescription?.patient;
  const sharedQuery = useSharedRecordQuery(prescription);

  const refreshScreen = () => {
    sharedQuery?.refetch();
    return query.refetch();
  };

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={
            patient ? formatFullName(patient) : t('prescriptions:name.unknown')
          }
          subtitle={
            patient &&
            `${t('profiles:born', { date: formatCalendarDate(patient.birthDate) })} · ${t('profiles:age', { count: getAge(patient.birthDate) })}`
          }
          actions={
            prescription && (
              <MessagePatientButton
                recordKind="prescription"
                recordId={prescriptionId}
                reference={{
                  prescriptionId,
                  person: patient,
                  sentAt: prescription.sentAt,
                }}
              />
            )
          }
        />
      }
      footer={
        prescription?.allowedStatuses.length > 0 ? (
          <StatusActions prescription={prescription} />
        ) : null
      }
      onRefresh={refreshScreen}
    >
      <OfflineNotice query={query} />
      <QueryBoundary query={query} skeleton={SKELETON}>
        {({ status, note, rejectReason }) => (
          <>
            <HandlingCard prescription={prescription} />
            <SevereAllergyBanners
              allergies={sharedQuery?.currentData?.allergies}
            />
            {status === 'rejected' && (
              <Banner
                tone="danger"
                icon="alert-circle-outline"
                title={t('detail.rejectReason')}
                message={rejectReason}
              />
            )}
            {status === 'cancelled' ? (
              <Banner
                tone="neutral"
                icon="eye-off-outline"
                message={t('detail.cancelled')}
              />
            ) : (
              <Card>
                <PageThumbnails
                  isLarge
                  pages={buildPageSources(prescription, getStaffPageSource)}
                />
                {note && <PatientNote note={note} />}
              </Card>
            )}
            {sharedQuery && <SharedRecordCard query={sharedQuery} />}
            {isAwaitingPreparation(status) && (
              <ProgressCard prescription={prescription} />
            )}
            <Card>
              <StatusTimeline prescription={prescription} />
            </Card>
          </>
        )}
      </QueryBoundary>
    </ScrollScreen>
  );
};

export default StaffPrescriptionScreen;
