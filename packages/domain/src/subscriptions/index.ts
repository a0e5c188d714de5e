export * from './products';
export * from './tiers';
