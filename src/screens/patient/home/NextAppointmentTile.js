import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { formatOffsetDayAndTime } from '../../../utils/dates';
import HomeTile from './HomeTile';
import { capitalizeText } from '../../../utils/text';

const NextAppointmentTile = ({ appointment }) => {
  const { id: appointmentId, profile, service, startsAt } = appointment;
  const { t } = useTranslation('appointments');
  const navigation = useNavigation();

  return (
    <HomeTile
      icon="calendar-blank-outline"
      label={t('next')}
      value={capitalizeText(formatOffsetDayAndTime(startsAt))}
      detail={`${service.name} · ${profile.firstName}`}
      minWidth={196}
      onPress={() =>
        navigation.navigate('AppointmentDetail', { appointmentId })
      }
    />
  );
};

export default NextAppointmentTile;
