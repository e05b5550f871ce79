import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import createThemedStyles from '../../styles/createThemedStyles';
import { durations, radii } from '../../styles/metrics';
import ListRow from '../ListRow';

const THUMB_SIZE = 24;
const THUMB_OFFSET = 20;

/** The whole row is the switch: one touch target and one stop for a screen reader. */
const SwitchRow = ({
  title,
  subtitle,
  value,
  onChange,
  disabled,
  ...rowProps
}) => {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? THUMB_OFFSET : 0, {
          duration: durations.short,
        }),
      },
    ],
  }));

  return (
    <ListRow
      role="switch"
      aria-label={title}
      aria-checked={Boolean(value)}
      accessibilityHint={subtitle}
      title={title}
      subtitle={subtitle}
      disabled={disabled}
      onPress={() => onChange(!value)}
      accessory={
        <View
          style={[
            styles.track,
            value && styles.checkedTrack,
            disabled && styles.disabledTrack,
          ]}
        >
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      {...rowProps}
    />
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
  checkedTrack: { backgroundColor: colors.success },
  disabledTrack: { opacity: 0.4 },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginRight: THUMB_OFFSET,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));

export default SwitchRow;
