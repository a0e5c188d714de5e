import { GarminScreen } from './GarminScreen';

export const garminRoutes = { Garmin: GarminScreen };
