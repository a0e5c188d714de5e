export { matchAiReadable } from './aiConsent';
