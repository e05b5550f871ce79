import { Camera } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import useBackCamera from './useBackCamera';

// A new array would recreate the output and restart the camera.
const BARCODE_FORMATS = ['qr-code'];

// The library's own `CodeScanner` throws while it has no back camera.
const CodeScannerView = ({ isActive, onScan, onUnavailable, style }) => {
  const device = useBackCamera(onUnavailable);
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes =>
      barcodes
        .filter(({ rawValue }) => rawValue)
        .forEach(({ rawValue }) => onScan(rawValue)),
    onError: onUnavailable,
  });

  return (
    device && (
      <Camera
        device={device}
        outputs={[output]}
        isActive={isActive}
        onError={onUnavailable}
        style={style}
      />
    )
  );
};

export default CodeScannerView;
