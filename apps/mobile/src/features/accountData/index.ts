export { accountDataRoutes } from './routes';
