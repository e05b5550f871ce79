import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/metrics';
import PrivateImage from '../images/PrivateImage';
import ClampedText from '../ClampedText';

/** A thumbnail, a title with secondary lines, and a badge that moves below the title when space is short. */
const PrescriptionRow = ({ thumbnail, title, lines, badge }) => (
  <View style={styles.row}>
    <PrivateImage source={thumbnail} style={styles.thumbnail} />
    <View style={styles.text}>
      <View style={styles.titleRow}>
        <ClampedText variant="bodyStrong" style={styles.title}>
          {title}
        </ClampedText>
        {badge}
      </View>
      {lines.filter(Boolean).map((line, index) => (
        <ClampedText key={index} variant="secondary" color="textMuted">
          {line}
        </ClampedText>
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
