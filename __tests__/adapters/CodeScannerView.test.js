import { renderAsync } from '@testing-library/react-native';
import { getDefaultCameraDevice } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import CodeScannerView from '../../src/adapters/CodeScannerView';

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  getDefaultCameraDevice: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

it('reports only the barcodes that hold text', async () => {
  const onScan = jest.fn();
  getDefaultCameraDevice.mockResolvedValue({});
  await renderAsync(<CodeScannerView isActive onScan={onScan} />);
  const [{ onBarcodeScanned }] = useBarcodeScannerOutput.mock.lastCall;

  onBarcodeScanned([{ rawValue: undefined }, { rawValue: 'payload' }]);

  expect(onScan.mock.calls).toEqual([['payload']]);
});

it('is unavailable without a back camera', async () => {
  const onUnavailable = jest.fn();
  getDefaultCameraDevice.mockResolvedValue(undefined);

  await renderAsync(<CodeScannerView isActive onUnavailable={onUnavailable} />);

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

it('stays available after a frame that cannot be decoded', async () => {
  const onUnavailable = jest.fn();
  getDefaultCameraDevice.mockResolvedValue({});
  await renderAsync(<CodeScannerView isActive onUnavailable={onUnavailable} />);
  const [{ onError }] = useBarcodeScannerOutput.mock.lastCall;

  onError(new Error('Failed to convert the frame'));

  expect(onUnavailable).not.toHaveBeenCalled();
});
