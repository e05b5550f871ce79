import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppointmentBadge from '../../../components/appointments/AppointmentBadge';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import useIsExpired from '../../../hooks/useIsExpired';
import createThemedStyles from '../../../styles/createThemedStyles';
import { spacing } from '../../../styles/metrics';
import { formatOffsetTime } from '../../../utils/dates';
import { formatFullName } from '../../../utils/names';
import useStatusUpdate from './useStatusUpdate';

const AgendaCard = ({ appointment }) => {
  const { id, endsAt, profile, service, startsAt, status } = appointment;
  const { t } = useTranslation('appointments');
  const styles = useStyles();
  const navigation = useNavigation();
  const hasStarted = useIsExpired(startsAt);
  const { recordAttendance } = useStatusUpdate(id);
  const color = status === 'cancelled' ? 'textMuted' : 'text';

  return (
    <Card>
      <ListRow
        leading={
          <View style={styles.times}>
            <AppText variant="bodyStrong" color={color}>
              {formatOffsetTime(startsAt)}
            </AppText>
            <AppText variant="secondary" color="textMuted">
              {formatOffsetTime(endsAt)}
            </AppText>
          </View>
        }
        title={formatFullName(profile)}
        titleColor={color}
        isClamped
        subtitle={service.name}
        trailing={<AppointmentBadge status={status} />}
        onPress={() =>
          navigation.navigate('StaffAppointment', { appointmentId: id })
        }
      />
      {hasStarted && status === 'booked' && (
        <ButtonRow>
          <Button
            variant="secondary"
            size="compact"
            label={t('status.no_show')}
            onPress={() => recordAttendance('no_show')}
          />
          <Button
            variant="tinted"
            size="compact"
            icon="check"
            label={t('status.attended')}
            onPress={() => recordAttendance('attended')}
          />
        </ButtonRow>
      )}
    </Card>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  times: {
    paddingRight: spacing.md,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
}));

export default AgendaCard;
