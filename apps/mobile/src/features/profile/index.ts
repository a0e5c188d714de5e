export { AboutYouFields } from './AboutYouFields';
export type { AboutYou } from './aboutYouForm';
export { ActivityOptions } from './ActivityOptions';
export { ProfileButton } from './Avatar';
export { GoalFields } from './GoalFields';
export {
  ACTIVITY_LABELS,
  describeGoal,
  FIGURE_LABELS,
  formatHeight,
  SEX_LABELS,
  TARGET_MODE_LABELS,
  UNIT_SYSTEM_LABELS,
} from './profileText';
export { profileRoutes } from './routes';
export { useAboutYouForm } from './useAboutYouForm';
