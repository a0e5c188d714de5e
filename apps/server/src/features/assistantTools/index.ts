export { createAssistantServer } from './createAssistantServer';
