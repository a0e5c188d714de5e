export { AssistantSection } from './AssistantSection';
export { assistantRoutes } from './routes';
