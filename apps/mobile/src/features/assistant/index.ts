export { AssistantSection } from './AssistantSection';
