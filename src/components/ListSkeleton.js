import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../styles/metrics';
import Card from './Card';
import Skeleton from './Skeleton';

const ListSkeleton = ({ rowCount = 4 }) => (
  <View style={styles.list}>
    {Array.from({ length: rowCount }, (_, index) => (
      <Card key={index} style={styles.row}>
        <Skeleton width={44} height={44} radius={radii.card} />
        <View style={styles.lines}>
          <Skeleton width="60%" />
          <Skeleton width="85%" height={12} />
        </View>
        <Skeleton width={56} height={24} />
      </Card>
    ))}
  </View>
);

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  lines: { flex: 1, gap: spacing.sm },
});

export default ListSkeleton;
