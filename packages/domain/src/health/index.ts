export * from './healthRecords';
export * from './recordOrigin';
export * from './writeBack';
