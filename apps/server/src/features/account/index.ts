export { createAccountRoutes, createPublicAccountRoutes } from './accountRoutes';
export { createAccountJobHandlers } from './deletion/deleteAccount';
