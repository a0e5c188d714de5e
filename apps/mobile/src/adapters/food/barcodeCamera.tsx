import { BARCODE_FORMATS } from '@workout-meal-log/food-catalog';
import { type BarcodeScanningResult, Camera, CameraView } from 'expo-camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { BarcodeCamera, BarcodeCameraProps, BarcodeScan } from '../../services/FoodServices';
import type { PermissionStatus } from '../../services/PermissionStatus';
import { reportError } from '../reportError';

const SCANNER_SETTINGS = { barcodeTypes: [...BARCODE_FORMATS] };

function convertScanResult({ data, type }: BarcodeScanningResult): BarcodeScan {
  return { text: data, format: BARCODE_FORMATS.find((format) => format === type) };
}

function NativeBarcodeView({ isTorchOn, onScan, onFailure }: BarcodeCameraProps): ReactNode {
  return (
    <CameraView
      aria-label="Camera"
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={onScan && ((result) => onScan(convertScanResult(result)))}
      onMountError={({ message }) => {
        reportError(new Error(`CameraView failed to mount: ${message}`));
        onFailure();
      }}
      style={StyleSheet.absoluteFill}
    />
  );
}

async function getPermission(): Promise<PermissionStatus> {
  return (await Camera.getCameraPermissionsAsync()).status;
}

async function requestPermission(): Promise<PermissionStatus> {
  // On Android a request pauses the app, even when the permission is already granted.
  if ((await getPermission()) === 'granted') return 'granted';
  return (await Camera.requestCameraPermissionsAsync()).status;
}

export const barcodeCamera: BarcodeCamera = {
  getPermission,
  requestPermission,
  View: NativeBarcodeView,
};
