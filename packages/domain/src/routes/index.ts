export * from './downsample';
export * from './pace';
export * from './routeRecording';
export * from './segments';
