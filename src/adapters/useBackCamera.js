import { useEffect, useEffectEvent, useState } from 'react';
import { getDefaultCameraDevice } from 'react-native-vision-camera';

/** Returns the back camera, or null while it loads. Calls `onUnavailable` if there is none. */
const useBackCamera = onUnavailable => {
  const [device, setDevice] = useState(null);
  const reportUnavailable = useEffectEvent(() => onUnavailable());

  // `useCameraDevice` returns undefined both while loading and when there is no camera.
  useEffect(() => {
    getDefaultCameraDevice('back').then(
      backDevice => (backDevice ? setDevice(backDevice) : reportUnavailable()),
      () => reportUnavailable(),
    );
  }, []);

  return device;
};

export default useBackCamera;
