import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../styles/metrics';
import Skeleton from '../Skeleton';
import TextSkeleton from './TextSkeleton';

const LEADING_SHAPES = {
  icon: { width: 44, height: 44, radius: radii.card },
  avatar: { width: 44, height: 44, radius: radii.pill },
  page: { width: 46, height: 62 },
};

/** A title over `lineCount` lines. `leading` is a key of LEADING_SHAPES, or null for none. */
const RowSkeleton = ({ leading = 'icon', lineCount = 1, hasBadge = false }) => (
  <View style={styles.row}>
    {leading && <Skeleton {...LEADING_SHAPES[leading]} />}
    <View style={styles.texts}>
      <Skeleton width="55%" />
      <TextSkeleton lineCount={lineCount} />
    </View>
    {hasBadge && (
      <Skeleton
        width={56}
        height={24}
        style={lineCount === 1 && styles.centered}
      />
    )}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: spacing.sm, paddingVertical: spacing.xs },
  centered: { alignSelf: 'center' },
});

export default RowSkeleton;
