export * from './foodEntry';
export * from './mealTimes';
export * from './nutrients';
export * from './portionedFood';
export * from './portionLabel';
export * from './portions';
export * from './savedFood';
