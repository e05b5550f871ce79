import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../styles/metrics';
import Card from '../Card';
import Skeleton from '../Skeleton';

const CodeSkeleton = () => (
  <Card style={styles.card}>
    <Skeleton width={72} height={24} />
    <Skeleton width="70%" height={24} />
    <Skeleton width="55%" height={12} />
    <Skeleton
      width={176}
      height={176}
      radius={radii.compact}
      style={styles.symbol}
    />
    <Skeleton width={140} height={24} />
  </Card>
);

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: spacing.xl },
  symbol: { marginTop: spacing.xl, marginBottom: spacing.md },
});

export default CodeSkeleton;
