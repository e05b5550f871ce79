import { StyleSheet, View } from 'react-native';

import Skeleton from '../../../components/Skeleton';
import { radii, spacing } from '../../../styles/metrics';

const MessagesSkeleton = () => (
  <View style={styles.list}>
    <View style={styles.ownRow}>
      <Skeleton width="70%" height={72} radius={radii.card} />
    </View>
    <Skeleton width="76%" height={96} radius={radii.card} />
    <View style={styles.ownRow}>
      <Skeleton width="48%" height={56} radius={radii.card} />
    </View>
  </View>
);

const styles = StyleSheet.create({
  list: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.sm },
  ownRow: { alignItems: 'flex-end' },
});

export default MessagesSkeleton;
