import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';

import { barcodeCamera } from './barcodeCamera';

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: {
    getCameraPermissionsAsync: async () => ({ status: 'granted' }),
    requestCameraPermissionsAsync: jest.fn(),
  },
}));

test('does not request a permission that is already granted', async () => {
  await barcodeCamera.requestPermission();

  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('scans only the four retail formats', () => {
  render(<barcodeCamera.View isTorchOn={false} onFailure={jest.fn()} />);

  expect(screen.getByLabelText('Camera')).toHaveProp('barcodeScannerSettings', {
    barcodeTypes: ['upc_a', 'upc_e', 'ean8', 'ean13'],
  });
});

test('reports the format with the digits', () => {
  const onScan = jest.fn();
  render(<barcodeCamera.View isTorchOn={false} onScan={onScan} onFailure={jest.fn()} />);

  fireEvent(screen.getByLabelText('Camera'), 'barcodeScanned', { type: 'ean8', data: '96385074' });

  expect(onScan).toHaveBeenCalledWith({ text: '96385074', format: 'ean8' });
});
