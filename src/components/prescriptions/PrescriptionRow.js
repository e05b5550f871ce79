import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/metrics';
import AppText from '../AppText';
import PrivateImage from '../images/PrivateImage';

/** A thumbnail, a title with secondary lines, and a badge that moves below the title when space is short. */
const PrescriptionRow = ({ thumbnail, title, lines, badge }) => (
  <View style={styles.row}>
    <PrivateImage source={thumbnail} style={styles.thumbnail} />
    <View style={styles.text}>
      <View style={styles.titleRow}>
        <AppText variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
        {badge}
      </View>
      {lines.filter(Boolean).map((line, index) => (
        <AppText
          key={index}
          variant="secondary"
          color="textMuted"
          numberOfLines={2}
        >
          {line}
        </AppText>
      ))}
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: 46, height: 62 },
  text: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
});

export default PrescriptionRow;
