import type { BarcodeFormat, CatalogDatabase, CatalogFood } from '@workout-meal-log/food-catalog';
import type { ComponentType } from 'react';

import type { PermissionStatus } from './PermissionStatus';

export interface FoodLookup {
  /** `barcode` is a GTIN-14. Resolves to `null` when no product has it. */
  findFood: (barcode: string) => Promise<CatalogFood | null>;
}

export interface BarcodeScan {
  /** The digits as the camera read them. */
  text: string;
  /** Distinguishes EAN-8 from UPC-E, which both have eight digits. */
  format?: BarcodeFormat;
}

export interface BarcodeCameraProps {
  isTorchOn: boolean;
  /** Called for every frame that shows a barcode. Omit it to pause scanning. */
  onScan?: (scan: BarcodeScan) => void;
  onFailure: () => void;
}

export interface BarcodeCamera {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** Fills its parent. Mount it only while the permission is granted. */
  View: ComponentType<BarcodeCameraProps>;
}

export interface FoodServices {
  /** Opens the bundled catalog on the first call, and returns the same connection afterwards. */
  openFoodCatalog: () => Promise<CatalogDatabase>;
  foodLookup: FoodLookup;
  barcodeCamera: BarcodeCamera;
}
