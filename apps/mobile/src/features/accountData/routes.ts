// SCAFFOLD
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { ExportSheet } from './ExportSheet';

export const accountDataRoutes = { Export: ExportSheet, DeleteAccount: DeleteAccountSheet };
