import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  getPageSource,
  useDeletePrescriptionMutation,
} from '../../../api/prescriptions';
import Banner from '../../../components/Banner';
import ButtonRow from '../../../components/ButtonRow';
import Divider from '../../../components/Divider';
import OfflineNotice from '../../../components/OfflineNotice';
import PharmacySummary from '../../../components/pharmacies/PharmacySummary';
import BringOriginalBanner from '../../../components/prescriptions/BringOriginalBanner';
import PrescriptionSkeleton from '../../../components/prescriptions/PrescriptionSkeleton';
import SendAgainButton from '../../../components/prescriptions/SendAgainButton';
import StatusTimeline from '../../../components/prescriptions/StatusTimeline';
import QueryBoundary from '../../../components/QueryBoundary';
import ScrollScreen from '../../../components/ScrollScreen';
import usePrescriptionQuery from '../../../hooks/usePrescriptionQuery';
import useRealtimeRoom from '../../../hooks/useRealtimeRoom';
import {
  buildPageSources,
  CLOSED_STATUSES,
  isAwaitingPreparation,
  isInProgress,
} from '../../../utils/prescriptions';
import { showSuccessToast } from '../../../utils/toasts';
import CancelButton from './CancelButton';
import DetailHeader from './DetailHeader';
import MessageButton from './MessageButton';
import PagesCard from './PagesCard';
import PickupPass from './PickupPass';
import ReadyEstimate from './ReadyEstimate';
import RenewalCard from './RenewalCard';
import SendButton from './SendButton';
import StatusCard from './StatusCard';

const renderFooter = prescription => {
  if (prescription?.status === 'stored' && prescription.pages.length > 0) {
    return (
      <SendButton
        prescription={prescription}
        pageCount={prescription.pages.length}
      />
    );
  }
  return (
    prescription?.pharmacy && (
      <ButtonRow>
        {prescription.status === 'sent' && (
          <CancelButton prescriptionId={prescription.id} />
        )}
        <MessageButton prescription={prescription} />
        {CLOSED_STATUSES.includes(prescription.status) &&
          prescription.pharmacy.offersApp && (
            <SendAgainButton
              prescription={prescription}
              pharmacyName={prescription.pharmacy.name}
            />
          )}
      </ButtonRow>
    )
  );
};

const PrescriptionDetail = ({ prescriptionId }) => {
  const { t } = useTranslation('prescriptions');
  const navigation = useNavigation();
  const query = usePrescriptionQuery(prescriptionId);
  const [deletePrescription] = useDeletePrescriptionMutation();
  useRealtimeRoom(`prescription:${prescriptionId}`);
  const prescription = query.currentData;

  const submitDeletion = async () => {
    await deletePrescription({ prescriptionId }).unwrap();
    navigation.goBack();
    showSuccessToast(t('delete.success'));
  };

  return (
    <ScrollScreen
      header={
        <DetailHeader
          profileId={prescription?.profileId}
          subtitle={prescription?.title}
          onDelete={
            prescription && !isInProgress(prescription.status)
              ? submitDeletion
              : null
          }
        />
      }
      footer={renderFooter(prescription)}
      onRefresh={query.refetch}
    >
      <OfflineNotice query={query} />
      <QueryBoundary query={query} skeleton={<PrescriptionSkeleton />}>
        {({ status, pharmacy, note, rejectReason, pickupCode }) => (
          <>
            {pharmacy && !pharmacy.offersApp && (
              <Banner
                tone="warning"
                icon="alert-outline"
                message={t('detail.pharmacyUnavailable')}
              />
            )}
            {status === 'rejected' && (
              <Banner
                tone="danger"
                icon="alert-circle-outline"
                title={t('detail.rejectReason')}
                message={rejectReason}
              />
            )}
            <StatusCard status={status}>
              {isAwaitingPreparation(status) && (
                <ReadyEstimate prescription={prescription} />
              )}
              {pickupCode && <PickupPass code={pickupCode} />}
              {status !== 'stored' && (
                <>
                  <Divider />
                  <StatusTimeline prescription={prescription} />
                </>
              )}
            </StatusCard>
            {pharmacy && <PharmacySummary pharmacy={pharmacy} />}
            <RenewalCard prescription={prescription} />
            <PagesCard
              pages={buildPageSources(prescription, getPageSource)}
              note={note}
            />
            {isAwaitingPreparation(status) && <BringOriginalBanner />}
          </>
        )}
      </QueryBoundary>
    </ScrollScreen>
  );
};

export default PrescriptionDetail;
