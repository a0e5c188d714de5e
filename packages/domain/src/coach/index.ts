export * from './cardDrafts';
export * from './cards';
export * from './comparison';
export * from './mealText';
export * from './messages';
export * from './photos';
