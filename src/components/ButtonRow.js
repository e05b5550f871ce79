import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles/metrics';

/** The last button takes the free width. Buttons that do not fit side by side are stacked. */
const ButtonRow = ({ children, style }) => {
  const buttons = Children.toArray(children);

  return (
    <View style={[styles.row, style]}>
      {buttons.map((button, index) => (
        <View
          key={button.key}
          style={[styles.cell, index === buttons.length - 1 && styles.lastCell]}
        >
          {button}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
  // A non-zero `flexGrow` fills the line when the cell is alone on it.
  cell: { flexGrow: 1, maxWidth: '100%' },
  lastCell: { flexGrow: 100 },
});

export default ButtonRow;
