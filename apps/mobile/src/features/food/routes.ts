import { SHEET_ROUTE, TASK_ROUTE } from '../../components/screen/routePresentation';
import { AddFoodScreen } from './add/AddFoodScreen';
import { ScanBarcodeScreen } from './barcode/ScanBarcodeScreen';
import { CopyDaySheet } from './day/CopyDaySheet';
import { MealActionsSheet } from './day/MealActionsSheet';
import { FoodEntrySheet } from './entry/FoodEntrySheet';
import { SavedFoodSheet } from './saved/SavedFoodSheet';
import { SavedMealScreen } from './saved/SavedMealScreen';

export const foodRoutes = {
  AddFood: { screen: AddFoodScreen, ...TASK_ROUTE },
  ScanBarcode: { screen: ScanBarcodeScreen, ...TASK_ROUTE },
  FoodEntry: { screen: FoodEntrySheet, ...SHEET_ROUTE },
  MealActions: { screen: MealActionsSheet, ...SHEET_ROUTE },
  CopyDay: { screen: CopyDaySheet, ...SHEET_ROUTE },
  SavedFood: { screen: SavedFoodSheet, ...SHEET_ROUTE },
  SavedMeal: SavedMealScreen,
};
