export * from './applyChange';
export * from './change';
export * from './drafts';
export * from './entities';
export * from './undo';
