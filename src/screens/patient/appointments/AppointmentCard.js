import { useNavigation } from '@react-navigation/native';

import AppointmentBadge from '../../../components/appointments/AppointmentBadge';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import SplitRow from '../../../components/SplitRow';
import { SERVICE_ICONS } from '../../../utils/appointments';
import { formatOffsetDayAndTime } from '../../../utils/dates';
import { capitalizeText } from '../../../utils/text';

const AppointmentCard = ({ appointment }) => {
  const { id, pharmacy, profile, service, startsAt, status } = appointment;
  const navigation = useNavigation();

  return (
    <Card
      onPress={() =>
        navigation.navigate('AppointmentDetail', { appointmentId: id })
      }
    >
      <SplitRow>
        <AppText variant="heading">
          {capitalizeText(formatOffsetDayAndTime(startsAt))}
        </AppText>
        <AppointmentBadge status={status} />
      </SplitRow>
      <ListRow
        icon={SERVICE_ICONS[service.category]}
        tone={status === 'booked' ? 'info' : 'neutral'}
        isClamped
        title={service.name}
        subtitle={`${profile.firstName} · ${pharmacy.name}`}
      />
    </Card>
  );
};

export default AppointmentCard;
