import { ActivityLogScreen } from './ActivityLogScreen';
import { BatchScreen } from './BatchScreen';

export const activityRoutes = {
  ActivityLog: ActivityLogScreen,
  ActivityBatch: BatchScreen,
};
