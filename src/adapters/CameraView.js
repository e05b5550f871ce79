import { useImperativeHandle } from 'react';
import { Camera, usePhotoOutput } from 'react-native-vision-camera';
import { convertToFileUri } from './fileUris';
import useCameraSession from './useCameraSession';

const CameraView = ({ ref, isActive, isTorchOn, onUnavailable, style }) => {
  const { device, isRunning, sessionProps } = useCameraSession({
    isActive,
    onUnavailable,
  });
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });

  useImperativeHandle(ref, () => ({
    takePhoto: async () => {
      const { filePath } = await photoOutput.capturePhotoToFile({}, {});
      return { uri: convertToFileUri(filePath) };
    },
  }));

  if (!device) {
    return null;
  }

  // Android rejects any torch mode, even "off", without a torch or a running session.
  const canSetTorch = device.hasTorch && isRunning;
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      {...sessionProps}
      outputs={[photoOutput]}
      torchMode={canSetTorch ? torchMode : undefined}
      // The motion sensor cannot tell the orientation of a phone held flat above a page.
      orientationSource="interface"
      enableNativeTapToFocusGesture
      style={style}
    />
  );
};

export default CameraView;
