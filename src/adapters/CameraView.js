import { useImperativeHandle, useState } from 'react';
import { Camera, usePhotoOutput } from 'react-native-vision-camera';
import { convertToFileUri } from './fileUris';
import useBackCamera from './useBackCamera';

const CameraView = ({ ref, isActive, isTorchOn, onUnavailable, style }) => {
  const device = useBackCamera(onUnavailable);
  const [isRunning, setIsRunning] = useState(false);
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });

  useImperativeHandle(ref, () => ({
    takePhoto: async () => {
      const { filePath } = await photoOutput.capturePhotoToFile({}, {});
      return { uri: convertToFileUri(filePath) };
    },
  }));

  // Torch commands also fail through `onError`, and the camera still works then.
  const handleError = () => {
    if (isActive && !isRunning) {
      onUnavailable();
    }
  };

  if (!device) {
    return null;
  }

  // Android rejects any torch mode, even "off", without a torch or a running session.
  const canSetTorch = device.hasTorch && isRunning;
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      torchMode={canSetTorch ? torchMode : undefined}
      // The motion sensor cannot tell the orientation of a phone held flat above a page.
      orientationSource="interface"
      enableNativeTapToFocusGesture
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={handleError}
      style={style}
    />
  );
};

export default CameraView;
