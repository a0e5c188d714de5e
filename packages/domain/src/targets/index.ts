export * from './adjustmentLimits';
export * from './dailyTarget';
export * from './macroSplit';
export * from './targetFormula';
export * from './targetProjection';
export * from './weeklyAdjustment';
