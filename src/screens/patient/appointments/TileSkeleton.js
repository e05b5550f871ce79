import { StyleSheet, View } from 'react-native';

import Skeleton from '../../../components/Skeleton';
import { radii, sizes, spacing } from '../../../styles/metrics';

/** A title over one row of days or times. */
const TileSkeleton = ({ tileCount = 4, height = sizes.touchTarget }) => (
  <View style={styles.section}>
    <Skeleton width={110} />
    <View style={styles.row}>
      {Array.from({ length: tileCount }, (_, index) => (
        <Skeleton
          key={index}
          height={height}
          radius={radii.card}
          style={styles.tile}
        />
      ))}
    </View>
  </View>
);

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1 },
});

export default TileSkeleton;
