import { useTranslation } from 'react-i18next';

import CancelAppointmentButton from '../../../components/appointments/CancelAppointmentButton';
import Banner from '../../../components/Banner';
import Card from '../../../components/Card';
import ChoiceField from '../../../components/form/ChoiceField';
import useIsExpired from '../../../hooks/useIsExpired';
import useStatusUpdate from './useStatusUpdate';

const StaffAppointmentActions = ({ appointment }) => {
  const { id, isCancelledByPharmacy, startsAt, status } = appointment;
  const { t } = useTranslation('agenda');
  const hasStarted = useIsExpired(startsAt);
  const { cancelAppointment, recordAttendance } = useStatusUpdate(id);

  if (status === 'cancelled') {
    const source = isCancelledByPharmacy ? 'pharmacy' : 'patient';
    return (
      <Banner tone="neutral" message={t(`detail.cancelledBy.${source}`)} />
    );
  }

  return (
    <>
      {hasStarted ? (
        <Card>
          <ChoiceField
            label={t('detail.attendance')}
            options={[
              { value: 'attended', label: t('appointments:status.attended') },
              { value: 'no_show', label: t('appointments:status.no_show') },
              { value: 'booked', label: t('detail.notRecorded') },
            ]}
            value={status}
            onChange={recordAttendance}
          />
        </Card>
      ) : (
        <Banner tone="neutral" message={t('detail.notStarted')} />
      )}
      {status === 'booked' && (
        <CancelAppointmentButton
          message={t('detail.cancelMessage')}
          onCancel={cancelAppointment}
        />
      )}
    </>
  );
};

export default StaffAppointmentActions;
