export { connectionRoutes } from './routes';
