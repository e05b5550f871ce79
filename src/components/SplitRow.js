import { StyleSheet, View } from 'react-native';

import { spacing } from '../styles/metrics';

/** Puts two children at opposite ends of a line, or on two lines if they do not fit. */
const SplitRow = ({ children }) => <View style={styles.row}>{children}</View>;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});

export default SplitRow;
