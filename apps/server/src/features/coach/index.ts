export { createCoachRoutes } from './coachRoutes';
export type { PromptData } from './prompt';
