import { View } from 'react-native';

import createThemedStyles from '../styles/createThemedStyles';
import { radii } from '../styles/metrics';

/** Decorative: the text beside it gives the same figure. */
const ProgressBar = ({ percent }) => {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.progress, { width: `${percent}%` }]} />
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  progress: { height: 6, backgroundColor: colors.primary },
}));

export default ProgressBar;
