import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

const ZoomableImage = ({ uri, label }) => {
  const frame = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const moveImage = (deltaX, deltaY) => {
    'worklet';
    const maxX = (frame.value.width * (scale.value - 1)) / 2;
    const maxY = (frame.value.height * (scale.value - 1)) / 2;
    offsetX.value = clamp(offsetX.value + deltaX, -maxX, maxX);
    offsetY.value = clamp(offsetY.value + deltaY, -maxY, maxY);
  };

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(event => moveImage(event.changeX, event.changeY));
  const pinch = Gesture.Pinch().onChange(event => {
    const nextScale = clamp(scale.value * event.scaleChange, 1, MAX_SCALE);
    const growth = nextScale / scale.value - 1;
    scale.value = nextScale;
    // The offset compensates for the growth, so that the point between the fingers stays there.
    moveImage(
      (offsetX.value + frame.value.width / 2 - event.focalX) * growth,
      (offsetY.value + frame.value.height / 2 - event.focalY) * growth,
    );
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(event => {
      const nextScale = scale.value > 1 ? 1 : DOUBLE_TAP_SCALE;
      scale.value = withTiming(nextScale);
      offsetX.value = withTiming(
        (frame.value.width / 2 - event.x) * (nextScale - 1),
      );
      offsetY.value = withTiming(
        (frame.value.height / 2 - event.y) * (nextScale - 1),
      );
    });

  const transform = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.value },
      { translateY: offsetY.value },
      { scale: scale.value },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, pinch, doubleTap)}>
      <View
        collapsable={false}
        style={styles.frame}
        onLayout={({ nativeEvent: { layout } }) =>
          frame.set({ width: layout.width, height: layout.height })
        }
      >
        <Animated.View style={[styles.fill, transform]}>
          <Image
            source={{ uri }}
            accessibilityLabel={label}
            accessible
            allowDownscaling={false}
            cachePolicy="memory"
            contentFit="contain"
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1, pointerEvents: 'none' },
});

export default ZoomableImage;
