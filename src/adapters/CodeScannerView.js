import { Camera } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { ignoreError } from '../utils/errors';
import useCameraSession from './useCameraSession';

// A new array would recreate the output and restart the camera.
const BARCODE_FORMATS = ['qr-code'];

// The library's own `CodeScanner` throws while it has no back camera.
const CodeScannerView = ({ isActive, onScan, onUnavailable, style }) => {
  const { device, sessionProps } = useCameraSession({
    isActive,
    onUnavailable,
  });
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes =>
      barcodes
        .filter(({ rawValue }) => rawValue)
        .forEach(({ rawValue }) => onScan(rawValue)),
    // The error concerns one frame, and the next frame is scanned as usual.
    onError: ignoreError,
  });

  return (
    device && <Camera {...sessionProps} outputs={[output]} style={style} />
  );
};

export default CodeScannerView;
