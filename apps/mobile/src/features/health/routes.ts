import { HealthScreen } from './HealthScreen';

export const healthRoutes = { Health: HealthScreen };
