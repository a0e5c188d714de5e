import { ImportScreen } from './ImportScreen';

export const importRoutes = { Import: ImportScreen };
