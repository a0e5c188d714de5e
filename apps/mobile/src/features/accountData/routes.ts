import { SHEET_ROUTE } from '../../components/screen/routePresentation';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { ExportSheet } from './ExportSheet';

export const accountDataRoutes = {
  Export: { screen: ExportSheet, ...SHEET_ROUTE },
  DeleteAccount: { screen: DeleteAccountSheet, ...SHEET_ROUTE },
};
