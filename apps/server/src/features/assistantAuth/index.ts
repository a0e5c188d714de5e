export { createAssistantRoutes } from './assistantRoutes';
export { listLinkedAssistants } from './linkedAssistants';
export { createAssistantLinkRoutes } from './linkRoutes';
