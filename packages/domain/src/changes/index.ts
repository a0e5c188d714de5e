export * from './applyChange';
export * from './change';
export * from './dependentChanges';
export * from './drafts';
export * from './entities';
export * from './undo';
