import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radii } from '../styles/metrics';
import useTheme from '../styles/useTheme';

const PULSE_DURATION_MS = 800;

const Skeleton = ({
  width = '100%',
  height = 16,
  radius = radii.badge,
  style,
}) => {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isMotionReduced) {
      opacity.set(
        withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true),
      );
    }
  }, [opacity, isMotionReduced]);

  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.border },
        pulseStyle,
        style,
      ]}
    />
  );
};

export default Skeleton;
