import { View } from 'react-native';

import createThemedStyles from '../styles/createThemedStyles';
import { radii, spacing } from '../styles/metrics';

const CORNERS = [
  { top: 0, left: 0 },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

/** Four corner marks over a camera preview. */
const FramingGuide = () => {
  const styles = useStyles();

  return (
    <View style={styles.frame}>
      {CORNERS.map((position, index) => (
        <View key={index} style={[styles.corner, position]} />
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { position: 'absolute', inset: spacing.lg, pointerEvents: 'none' },
  corner: {
    position: 'absolute',
    width: 44,
    height: 44,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: radii.card,
    borderColor: colors.primary,
  },
}));

export default FramingGuide;
