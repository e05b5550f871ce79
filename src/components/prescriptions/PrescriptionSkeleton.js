import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../styles/metrics';
import Card from '../Card';
import Divider from '../Divider';
import ListSkeleton from '../ListSkeleton';
import Skeleton from '../Skeleton';
import RowSkeleton from '../skeletons/RowSkeleton';

const STEP_WIDTHS = [48, 72, 104, 120, 80];

const PrescriptionSkeleton = () => (
  <>
    <Card>
      <RowSkeleton />
      <Divider />
      {STEP_WIDTHS.map(width => (
        <View key={width} style={styles.step}>
          <Skeleton width={24} height={24} radius={radii.pill} />
          <Skeleton width={width} />
        </View>
      ))}
    </Card>
    <ListSkeleton rowCount={1} lineCount={2} />
    <ListSkeleton rowCount={1} leading="page" lineCount={2} />
  </>
);

const styles = StyleSheet.create({
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
});

export default PrescriptionSkeleton;
