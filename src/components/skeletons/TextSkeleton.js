import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/metrics';
import Skeleton from '../Skeleton';

/** A paragraph, whose last line is short. */
const TextSkeleton = ({ lineCount }) => (
  <View style={styles.lines}>
    {Array.from({ length: lineCount }, (_, index) => (
      <Skeleton
        key={index}
        width={index === lineCount - 1 ? '70%' : '100%'}
        height={12}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  lines: { gap: spacing.sm },
});

export default TextSkeleton;
