import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBookAppointmentMutation } from '../../../api/appointments';
import { useListPharmacyServicesQuery } from '../../../api/services';
import NewProfileSheet from '../../../components/profiles/NewProfileSheet';
import ScreenHeader from '../../../components/ScreenHeader';
import ScrollScreen from '../../../components/ScrollScreen';
import useAdapters from '../../../hooks/useAdapters';
import useProfilesQuery from '../../../hooks/useProfilesQuery';
import useRecordId from '../../../hooks/useRecordId';
import { formatServiceDuration } from '../../../utils/appointments';
import { showSuccessToast } from '../../../utils/toasts';
import ConfirmSlotButton from './ConfirmSlotButton';
import DeadlineNote from './DeadlineNote';
import PreparationNotes from './PreparationNotes';
import ProfileSection from './ProfileSection';
import SelectedServiceCard from './SelectedServiceCard';
import ServiceChoice from './ServiceChoice';
import SlotPicker from './SlotPicker';
import useSlotSelection from './useSlotSelection';

const BookingScreen = ({ navigation, route }) => {
  const { pharmacyId, pharmacyName } = route.params;
  const { t } = useTranslation('appointments');
  const { haptics, permissions } = useAdapters();
  const appointmentId = useRecordId();
  const [bookAppointment] = useBookAppointmentMutation();

  const [serviceId, setServiceId] = useState(route.params.serviceId);
  const servicesQuery = useListPharmacyServicesQuery(
    { pharmacyId },
    { refetchOnMountOrArgChange: true },
  );
  const services = servicesQuery.currentData ?? [];
  const service =
    services.length === 1 && !serviceId
      ? services[0]
      : services.find(({ id }) => id === serviceId);
  const selection = useSlotSelection(pharmacyId, service?.id);

  const [selectedProfileId, setSelectedProfileId] = useState(null);
  const [isAddingProfile, setIsAddingProfile] = useState(false);
  const profilesQuery = useProfilesQuery();
  const profiles = profilesQuery.currentData ?? [];
  const profileId = selectedProfileId ?? profiles[0]?.id;
  const hasOwnProfile = profiles.some(
    ({ relationship }) => relationship === 'self',
  );

  const bookSlot = async slot => {
    if (!profileId) {
      setIsAddingProfile(true);
      return;
    }
    await bookAppointment({
      body: { id: appointmentId, slotId: slot.id, profileId },
    }).unwrap();
    haptics.notifySuccess();
    navigation.replace('AppointmentDetail', { appointmentId });
    showSuccessToast(t('booking.success'));
    await permissions.request('notifications');
  };

  return (
    <ScrollScreen
      header={
        <ScreenHeader title={t('booking.title')} subtitle={pharmacyName} />
      }
      footer={
        selection.date && (
          <ConfirmSlotButton
            selection={selection}
            labelKey="booking.confirm"
            onConfirm={bookSlot}
          />
        )
      }
    >
      {service ? (
        <>
          <SelectedServiceCard
            service={service}
            detail={formatServiceDuration(service)}
            onChange={services.length > 1 && (() => setServiceId(null))}
          />
          <SlotPicker selection={selection}>
            <ProfileSection
              query={profilesQuery}
              value={profileId}
              onChange={setSelectedProfileId}
              onAdd={() => setIsAddingProfile(true)}
            />
            {selection.slot && (
              <DeadlineNote cancelUntil={selection.slot.cancelUntil} />
            )}
            <PreparationNotes service={service} />
          </SlotPicker>
        </>
      ) : (
        <ServiceChoice query={servicesQuery} onSelect={setServiceId} />
      )}
      <NewProfileSheet
        // The sheet's form reads `isSelf` only when it mounts.
        key={hasOwnProfile}
        isSelf={!hasOwnProfile}
        isVisible={isAddingProfile}
        onSaved={setSelectedProfileId}
        onClose={() => setIsAddingProfile(false)}
      />
    </ScrollScreen>
  );
};

export default BookingScreen;
