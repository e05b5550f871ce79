import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import AppointmentBadge from '../../../components/appointments/AppointmentBadge';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import { spacing } from '../../../styles/metrics';
import {
  formatOffsetDayAndTime,
  SERVICE_ICONS,
} from '../../../utils/appointments';

const AppointmentCard = ({ appointment }) => {
  const { id, pharmacy, profile, service, startsAt, status } = appointment;
  const navigation = useNavigation();

  return (
    <Card
      onPress={() =>
        navigation.navigate('AppointmentDetail', { appointmentId: id })
      }
    >
      <View style={styles.header}>
        <AppText variant="heading">{formatOffsetDayAndTime(startsAt)}</AppText>
        <AppointmentBadge status={status} />
      </View>
      <ListRow
        icon={SERVICE_ICONS[service.category]}
        tone={status === 'booked' ? 'info' : 'neutral'}
        title={service.name}
        subtitle={`${profile.firstName} · ${pharmacy.name}`}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});

export default AppointmentCard;
