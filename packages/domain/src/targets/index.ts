export * from './dailyTarget';
export * from './targetFormula';
