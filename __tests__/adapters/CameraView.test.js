import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { getDefaultCameraDevice } from 'react-native-vision-camera';
import CameraView from '../../src/adapters/CameraView';

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  getDefaultCameraDevice: jest.fn(),
  usePhotoOutput: () => ({
    capturePhotoToFile: async () => ({ filePath: '/tmp/photo.jpg' }),
  }),
}));

const renderCamera = async (device, props) => {
  const onUnavailable = jest.fn();
  getDefaultCameraDevice.mockResolvedValue(device);
  await renderAsync(
    <CameraView isActive onUnavailable={onUnavailable} {...props} />,
  );
  return { onUnavailable };
};

it('resolves a photo as a file URI', async () => {
  const ref = createRef();
  await renderCamera({ hasTorch: true }, { ref });

  expect(await ref.current.takePhoto()).toEqual({
    uri: 'file:///tmp/photo.jpg',
  });
});

it('is unavailable without a back camera', async () => {
  const { onUnavailable } = await renderCamera(undefined);

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

it('is unavailable when the session fails to start', async () => {
  const { onUnavailable } = await renderCamera({ hasTorch: true });

  fireEvent(screen.root, 'error', new Error('Camera in use'));

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

it('stays available after an error in a running session', async () => {
  const { onUnavailable } = await renderCamera({ hasTorch: true });

  fireEvent(screen.root, 'started');
  fireEvent(screen.root, 'error', new Error('Torch command cancelled'));

  expect(onUnavailable).not.toHaveBeenCalled();
});

it('turns the torch on only once the session runs', async () => {
  await renderCamera({ hasTorch: true }, { isTorchOn: true });
  expect(screen.root.props.torchMode).toBeUndefined();

  fireEvent(screen.root, 'started');

  expect(screen.root.props.torchMode).toBe('on');
});

it('sets no torch mode on a camera without a torch', async () => {
  await renderCamera({ hasTorch: false }, { isTorchOn: true });

  fireEvent(screen.root, 'started');

  expect(screen.root.props.torchMode).toBeUndefined();
});
