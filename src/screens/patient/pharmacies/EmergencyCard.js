import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../../components/Button';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import useOpeningStatus from '../../../hooks/useOpeningStatus';
import { spacing } from '../../../styles/metrics';
import { callPhoneNumber } from '../../../utils/phoneCalls';

const EMERGENCY_NUMBERS = ['15', '112'];

/** Shows unless `pharmacy` is known to be open, so also offline once its status has expired. */
const EmergencyCard = ({ pharmacy }) => {
  const { t } = useTranslation('pharmacies');
  const status = useOpeningStatus(pharmacy);
  if (status?.state === 'open') {
    return null;
  }

  return (
    <Card>
      <ListRow
        icon="ambulance"
        tone="danger"
        title={t('emergency.title')}
        subtitle={t('emergency.message')}
      />
      <View style={styles.buttons}>
        {EMERGENCY_NUMBERS.map(phoneNumber => (
          <Button
            key={phoneNumber}
            variant="secondary"
            size="compact"
            icon="phone-outline"
            label={phoneNumber}
            accessibilityLabel={t('emergency.call', { phoneNumber })}
            onPress={() => callPhoneNumber(phoneNumber)}
            style={styles.button}
          />
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
});

export default EmergencyCard;
