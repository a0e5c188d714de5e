export { createCoachRoutes } from './coachRoutes';
