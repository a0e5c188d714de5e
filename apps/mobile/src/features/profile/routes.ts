import { AboutYouScreen } from './AboutYouScreen';
import { GoalScreen } from './GoalScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { ProfileScreen } from './ProfileScreen';

export const profileRoutes = {
  Profile: ProfileScreen,
  Goal: GoalScreen,
  AboutYou: AboutYouScreen,
  Privacy: PrivacyScreen,
};
