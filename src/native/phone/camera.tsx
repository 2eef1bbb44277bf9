import type {ReactElement} from 'react';
import {Linking, StyleSheet} from 'react-native';
import {VisionCamera} from 'react-native-vision-camera';
import {CodeScanner, type TargetBarcodeFormat} from 'react-native-vision-camera-barcode-scanner';
import type {Camera, CameraPermission, QrPreviewProps} from '../camera';

const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

function QrPreview({onScan, onError}: QrPreviewProps): ReactElement {
  return (
    <CodeScanner
      isActive
      style={StyleSheet.absoluteFill}
      barcodeFormats={BARCODE_FORMATS}
      // Google Authenticator's transfer codes are too dense for the preview resolution.
      outputResolution="full"
      onBarcodeScanned={barcodes => barcodes.forEach(({rawValue}) => rawValue && onScan(rawValue))}
      onError={onError}
    />
  );
}

function getPermission(): CameraPermission {
  switch (VisionCamera.cameraPermissionStatus) {
    case 'authorized':
      return 'granted';
    // Android also reports this after a refusal that allows another request.
    case 'not-determined':
      return 'denied';
    default:
      return 'blocked';
  }
}

export function createPhoneCamera(): Camera {
  return {
    getPermission,
    async requestPermission() {
      await VisionCamera.requestCameraPermission();
      return getPermission();
    },
    openSettings: () => Linking.openSettings(),
    QrPreview,
  };
}
