import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCancelAppointmentMutation } from '../../../api/appointments';
import CancelAppointmentButton from '../../../components/appointments/CancelAppointmentButton';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import useIsExpired from '../../../hooks/useIsExpired';
import { formatDayAndTimeParts } from '../../../utils/dates';
import { callPhoneNumber } from '../../../utils/phoneCalls';
import DeadlineNote from './DeadlineNote';

/** Reschedule and Cancel until the deadline, and the pharmacy's phone after it. */
const ChangeActions = ({ appointment }) => {
  const { id: appointmentId, cancelUntil, pharmacy, startsAt } = appointment;
  const { t } = useTranslation('appointments');
  const navigation = useNavigation();
  const [cancelAppointment] = useCancelAppointmentMutation();
  const hasDeadlinePassed = useIsExpired(cancelUntil);

  if (hasDeadlinePassed) {
    return (
      <Banner
        tone="warning"
        icon="clock-alert-outline"
        message={t('deadline.passed', formatDayAndTimeParts(cancelUntil))}
        action={
          pharmacy.phone && {
            label: t('deadline.call', { phone: pharmacy.phone }),
            onPress: () => callPhoneNumber(pharmacy.phone),
          }
        }
      />
    );
  }

  return (
    <>
      <DeadlineNote cancelUntil={cancelUntil} />

      <Button
        variant="secondary"
        label={t('reschedule.action')}
        onPress={() => navigation.navigate('Reschedule', { appointment })}
      />
      <CancelAppointmentButton
        message={t('cancel.message', formatDayAndTimeParts(startsAt))}
        onCancel={() => cancelAppointment({ appointmentId })}
      />
    </>
  );
};

export default ChangeActions;
