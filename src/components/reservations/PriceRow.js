import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/metrics';
import { formatPrice } from '../../utils/money';
import AppText from '../AppText';

const PriceRow = ({ label, cents, variant }) => (
  <View accessible style={styles.row}>
    <AppText variant={variant} style={styles.label}>
      {label}
    </AppText>
    <AppText variant={variant}>{formatPrice(cents)}</AppText>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
});

export default PriceRow;
