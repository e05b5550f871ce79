import { View } from 'react-native';
import createThemedStyles from '../styles/createThemedStyles';
import { radii, spacing } from '../styles/metrics';
import Divider from './Divider';

/** One slice of a card that spans the rows of a virtualised list. */
const GroupedRow = ({ isFirst, isLast, children }) => {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {children}
      {!isLast && <Divider />}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
  },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    marginBottom: spacing.md,
    paddingBottom: spacing.md,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));

export default GroupedRow;
