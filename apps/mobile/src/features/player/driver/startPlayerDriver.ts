import type { Log } from '../../../database/Log';
import type { AppServices } from '../../../services/AppServices';
import { driveAnnouncements } from './driveAnnouncements';
import { driveLocation } from './driveLocation';
import { createDriverContext } from './DriverContext';
import { driveRestNotification } from './driveRestNotification';
import { driveTimers } from './driveTimers';

/**
 * Connects the workout in progress to the device, outside React, so that it continues on other
 * screens and in the background. Returns a function that releases the device.
 */
export function startPlayerDriver(log: Log, services: AppServices): () => void {
  const context = createDriverContext(log, services);
  const stopFunctions = [
    // First, because it ends the timers that ran out while the app was not running.
    driveTimers(context),
    driveRestNotification(context),
    driveAnnouncements(context),
    driveLocation(context),
  ];
  return () => {
    for (const stop of stopFunctions) stop();
  };
}
