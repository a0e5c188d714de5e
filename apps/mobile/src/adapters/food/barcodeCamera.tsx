import { BARCODE_FORMATS } from '@workout-meal-log/food-catalog';
import { type BarcodeScanningResult, Camera, CameraView } from 'expo-camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { BarcodeCamera, BarcodeCameraProps, BarcodeScan } from '../../services/FoodServices';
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

export const barcodeCamera: BarcodeCamera = {
  getPermission: async () => (await Camera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
  View: NativeBarcodeView,
};
