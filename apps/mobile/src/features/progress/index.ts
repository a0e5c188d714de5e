export { ProgressScreen } from './overview/ProgressScreen';
export { progressRoutes } from './routes';
