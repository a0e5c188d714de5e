export { createAssistantServer } from './createAssistantServer';
export { updateRecordCandidates } from './records/updateRecordCandidates';
