import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import { spacing } from '../../../styles/metrics';
import useFontScale from '../../../hooks/useFontScale';
import ClampedText from '../../../components/ClampedText';

/** `minWidth` is what the tile needs at normal text size to share its row. */
const HomeTile = ({ icon, label, value, detail, minWidth, onPress }) => {
  const { fontScale } = useFontScale();
  return (
    <Card
      onPress={onPress}
      style={[styles.tile, { flexBasis: minWidth * fontScale }]}
    >
      <View style={styles.labelRow}>
        <Icon name={icon} size={20} color="textMuted" />
        <AppText variant="secondary" color="textMuted" style={styles.label}>
          {label}
        </AppText>
      </View>
      <AppText variant="heading">{value}</AppText>
      <ClampedText variant="secondary" color="textMuted">
        {detail}
      </ClampedText>
    </Card>
  );
};

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
  label: { flexShrink: 1 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});

export default HomeTile;
