import { useEffect, useEffectEvent, useState } from 'react';
import { getDefaultCameraDevice } from 'react-native-vision-camera';

/**
 * Returns the back camera as `device`, null while it loads, and the `sessionProps` of its `Camera`.
 * Calls `onUnavailable` if there is none or its session fails to start.
 */
const useCameraSession = ({ isActive, onUnavailable }) => {
  const [device, setDevice] = useState(null);
  const [isRunning, setIsRunning] = useState(false);
  const reportUnavailable = useEffectEvent(() => onUnavailable());

  // `useCameraDevice` returns undefined both while loading and when there is no camera.
  useEffect(() => {
    getDefaultCameraDevice('back').then(
      backDevice => (backDevice ? setDevice(backDevice) : reportUnavailable()),
      () => reportUnavailable(),
    );
  }, []);

  const sessionProps = {
    device,
    isActive,
    onStarted: () => setIsRunning(true),
    onStopped: () => setIsRunning(false),
    // Single commands, such as the torch's, also fail through `onError`, and the camera still works then.
    onError: () => {
      if (isActive && !isRunning) {
        onUnavailable();
      }
    },
  };

  return { device, isRunning, sessionProps };
};

export default useCameraSession;
