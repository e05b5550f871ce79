import { useTranslation } from 'react-i18next';

import { useRescheduleAppointmentMutation } from '../../../api/appointments';
import Banner from '../../../components/Banner';
import ScreenHeader from '../../../components/ScreenHeader';
import ScrollScreen from '../../../components/ScrollScreen';
import { formatDayAndTimeParts } from '../../../utils/dates';
import { formatFullName } from '../../../utils/names';
import { showSuccessToast } from '../../../utils/toasts';
import ConfirmSlotButton from './ConfirmSlotButton';
import DeadlineNote from './DeadlineNote';
import SelectedServiceCard from './SelectedServiceCard';
import SlotPicker from './SlotPicker';
import useSlotSelection from './useSlotSelection';
import useAdapters from '../../../hooks/useAdapters';

const RescheduleScreen = ({ navigation, route }) => {
  const {
    id: appointmentId,
    pharmacy,
    profile,
    service,
    startsAt,
  } = route.params.appointment;
  const { t } = useTranslation('appointments');
  const { haptics } = useAdapters();
  const [rescheduleAppointment] = useRescheduleAppointmentMutation();
  const selection = useSlotSelection(pharmacy.id, service.id);

  const moveToSlot = async slot => {
    await rescheduleAppointment({
      appointmentId,
      body: { slotId: slot.id },
    }).unwrap();
    navigation.popTo('AppointmentDetail', { appointmentId });
    haptics.notifySuccess();
    showSuccessToast(t('reschedule.success'));
  };

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={t('reschedule.action')}
          subtitle={formatFullName(profile)}
        />
      }
      footer={
        selection.date && (
          <ConfirmSlotButton
            selection={selection}
            labelKey="reschedule.confirm"
            onConfirm={moveToSlot}
          />
        )
      }
    >
      <SelectedServiceCard
        service={service}
        detail={t('reschedule.current', formatDayAndTimeParts(startsAt))}
      />
      <SlotPicker selection={selection}>
        {selection.slot && (
          <DeadlineNote cancelUntil={selection.slot.cancelUntil} />
        )}
        <Banner message={t('reschedule.explanation')} />
      </SlotPicker>
    </ScrollScreen>
  );
};

export default RescheduleScreen;
