import { useEffect, useState } from 'react';

import type { PermissionStatus } from '../../../services/PermissionStatus';
import { useServices } from '../../../services/ServicesContext';

/** Asks once, then reads the status again whenever the app returns, as it does from Settings. */
export function useCameraPermission(): PermissionStatus {
  const { barcodeCamera, appLifecycle, reportError } = useServices();
  const [status, setStatus] = useState<PermissionStatus>('undetermined');

  useEffect(() => {
    barcodeCamera.requestPermission().then(setStatus, reportError);
    return appLifecycle.subscribe(() => {
      if (appLifecycle.isInForeground()) barcodeCamera.getPermission().then(setStatus, reportError);
    });
  }, [barcodeCamera, appLifecycle, reportError]);

  return status;
}
