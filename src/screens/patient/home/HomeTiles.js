import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles/metrics';

/** Lays tiles side by side. Pass a tile only when it has content, so that an empty row takes no space. */
const HomeTiles = ({ children }) =>
  Children.toArray(children).length > 0 && (
    <View style={styles.row}>{children}</View>
  );

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});

export default HomeTiles;
