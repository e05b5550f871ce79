import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import { spacing } from '../../../styles/metrics';

const HomeTile = ({ icon, label, value, detail, onPress }) => (
  <Card onPress={onPress} style={styles.tile}>
    <View style={styles.labelRow}>
      <Icon name={icon} size={20} color="textMuted" />
      <AppText variant="secondary" color="textMuted">
        {label}
      </AppText>
    </View>
    <AppText variant="heading">{value}</AppText>
    <AppText variant="secondary" color="textMuted">
      {detail}
    </AppText>
  </Card>
);

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: 160, gap: spacing.xs },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});

export default HomeTile;
