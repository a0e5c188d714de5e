// SCAFFOLD
export type AssistantServices = object;
