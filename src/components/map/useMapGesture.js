import { useEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durations } from '../../styles/metrics';
import { getMaxZoom, MIN_ZOOM } from '../../utils/mapCamera';
import {
  getWorldSize,
  projectPosition,
  unprojectPoint,
} from '../../utils/mercator';

/**
 * Returns the pan and pinch `gesture`, and the `viewport` (shared values `x`, `y` and `zoom`)
 * that follows it on the UI thread. `onCameraChange` is called only when a gesture ends.
 */
const useMapGesture = ({ camera, size, onCameraChange }) => {
  const center = projectPosition(camera);
  const maxZoom = getMaxZoom(camera);
  const x = useSharedValue(center.x);
  const y = useSharedValue(center.y);
  const zoom = useSharedValue(camera.zoom);
  const viewport = useMemo(() => ({ x, y, zoom }), [x, y, zoom]);

  useEffect(() => {
    const target = projectPosition(camera);
    const timing = { duration: durations.medium };
    x.set(withTiming(target.x, timing));
    y.set(withTiming(target.y, timing));
    zoom.set(withTiming(camera.zoom, timing));
  }, [camera, x, y, zoom]);

  const reportCamera = (point, finalZoom) =>
    onCameraChange({ ...unprojectPoint(point), zoom: finalZoom });

  const endGesture = () => {
    'worklet';
    scheduleOnRN(reportCamera, { x: x.get(), y: y.get() }, zoom.get());
  };

  const moveCenter = (deltaX, deltaY) => {
    'worklet';
    x.set(x.get() + deltaX / getWorldSize(zoom.get()));
    y.set(y.get() + deltaY / getWorldSize(zoom.get()));
  };

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(event => moveCenter(-event.changeX, -event.changeY))
    .onEnd(endGesture);
  const pinch = Gesture.Pinch()
    .onChange(event => {
      const nextZoom = clamp(
        zoom.get() + Math.log2(event.scaleChange),
        MIN_ZOOM,
        maxZoom,
      );
      const growth = 2 ** (nextZoom - zoom.get()) - 1;
      zoom.set(nextZoom);
      // Keeps the point between the fingers under them.
      moveCenter(
        (event.focalX - size.width / 2) * growth,
        (event.focalY - size.height / 2) * growth,
      );
    })
    .onEnd(endGesture);

  return { gesture: Gesture.Simultaneous(pan, pinch), viewport };
};

export default useMapGesture;
