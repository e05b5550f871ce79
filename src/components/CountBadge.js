import { View } from 'react-native';
import createThemedStyles from '../styles/createThemedStyles';
import { radii, spacing } from '../styles/metrics';
import AppText from './AppText';

const MAX_COUNT = 99;

/** Decorative: the control that holds the badge puts `count` in its label. */
const CountBadge = ({ count, style }) => {
  const styles = useStyles();

  if (!count) {
    return null;
  }

  return (
    <View aria-hidden style={[styles.badge, style]}>
      <AppText
        variant="captionStrong"
        color="white"
        allowFontScaling={false}
        numberOfLines={1}
      >
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </AppText>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.counter,
  },
}));

export default CountBadge;
