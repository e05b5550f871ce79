import { View } from 'react-native';
import createThemedStyles from '../styles/createThemedStyles';
import { radii, spacing } from '../styles/metrics';
import Touchable from './Touchable';

const Card = ({ accessibilityLabel, style, ...containerProps }) => {
  const styles = useStyles();
  const Container = containerProps.onPress ? Touchable : View;

  return (
    <Container
      aria-label={accessibilityLabel}
      style={[styles.card, style]}
      {...containerProps}
    />
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));

export default Card;
