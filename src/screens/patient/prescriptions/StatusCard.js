import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';
import { spacing } from '../../../styles/metrics';
import { STATUS_APPEARANCE } from '../../../utils/prescriptions';

const StatusCard = ({ status, children }) => {
  const { t } = useTranslation('prescriptions');

  return (
    <Card>
      <View style={styles.row}>
        <IconTile {...STATUS_APPEARANCE[status]} />
        <View aria-live="polite" style={styles.text}>
          <AppText variant="title" role="heading">
            {t(`status.${status}`)}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {t(`statusExplanation.${status}`)}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});

export default StatusCard;
