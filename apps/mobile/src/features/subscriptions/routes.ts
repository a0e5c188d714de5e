import { TASK_ROUTE } from '../../components/screen/routePresentation';
import { PaywallScreen } from './paywall/PaywallScreen';

export const subscriptionRoutes = {
  Paywall: { screen: PaywallScreen, ...TASK_ROUTE },
};
