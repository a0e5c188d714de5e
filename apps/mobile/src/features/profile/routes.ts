import { FORM_ROUTE } from '../../components/screen/routePresentation';
import { AboutYouScreen } from './AboutYouScreen';
import { GoalScreen } from './GoalScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { ProfileScreen } from './ProfileScreen';

export const profileRoutes = {
  Profile: ProfileScreen,
  Goal: GoalScreen,
  AboutYou: { screen: AboutYouScreen, ...FORM_ROUTE },
  Privacy: PrivacyScreen,
};
