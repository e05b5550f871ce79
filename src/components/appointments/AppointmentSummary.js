import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/metrics';
import { formatTimeRange, SERVICE_ICONS } from '../../utils/appointments';
import { formatLongDate, getOffsetDate } from '../../utils/dates';
import { formatFullName } from '../../utils/names';
import AppText from '../AppText';
import Card from '../Card';
import Divider from '../Divider';
import ListRow from '../ListRow';
import ProfileAvatar from '../profiles/ProfileAvatar';
import AppointmentBadge from './AppointmentBadge';

/** When an appointment is, for what and for whom. `children` are further rows. */
const AppointmentSummary = ({ appointment, profileDetail, children }) => {
  const { profile, service, startsAt, status } = appointment;
  const isCancelled = status === 'cancelled';

  return (
    <Card>
      <View style={styles.time}>
        <AppointmentBadge status={status} />
        <AppText
          role="heading"
          variant="display"
          color={isCancelled ? 'textMuted' : 'text'}
          style={isCancelled && styles.cancelled}
        >
          {formatTimeRange(appointment)}
        </AppText>
        <AppText variant="heading" color="textMuted">
          {formatLongDate(getOffsetDate(startsAt))}
        </AppText>
      </View>
      <Divider />
      <ListRow
        icon={SERVICE_ICONS[service.category]}
        tone="info"
        title={service.name}
      />
      <ListRow
        leading={<ProfileAvatar profile={profile} size={44} />}
        title={formatFullName(profile)}
        subtitle={profileDetail}
      />
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  time: { gap: spacing.xs },
  cancelled: { textDecorationLine: 'line-through' },
});

export default AppointmentSummary;
