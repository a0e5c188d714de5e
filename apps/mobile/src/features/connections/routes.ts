import { ConnectionsScreen } from './ConnectionsScreen';

export const connectionRoutes = { Connections: ConnectionsScreen };
