import { DATE_HEADERS } from '../mapping/commonHeaders';
import type { Preset } from './preset';

const MY_FITNESS_PAL: Preset = {
  name: 'MyFitnessPal',
  kind: 'food',
  headers: {
    date: DATE_HEADERS,
    time: 'Time|Uhrzeit|Zeit|Heure|Hora|Ora|Tijd',
    meal: 'Meal|Mahlzeit|Repas|Comida|Refeição|Pasto|Maaltijd',
    energy: 'Calories|Kalorien|Calorías|Calorie|Calorieën|Kilojoules|Energy',
    fat: 'Fat|Fett|Lipides|Grasa|Grasas|Gorduras|Grassi|Vet|Vetten',
    carbs:
      'Carbohydrates|Kohlenhydrate|Glucides|Carbohidratos|Carboidratos|Carboidrati|Koolhydraten',
    protein: 'Protein|Eiweiß|Protéines|Proteínas|Proteína|Proteine|Eiwitten',
  },
  requiredFields: ['date', 'meal', 'energy', 'fat', 'carbs', 'protein'],
  hasCommonHeaders: true,
};

const CRONOMETER: Preset = {
  name: 'Cronometer',
  kind: 'food',
  headers: {
    date: 'Day|Date',
    time: 'Time',
    meal: 'Group',
    foodName: 'Food Name',
    amount: 'Amount',
    energy: 'Energy (kcal)|Energy',
    carbs: 'Carbs',
    fat: 'Fat',
    protein: 'Protein',
  },
  requiredFields: ['date', 'foodName', 'amount', 'energy'],
  decimalSeparator: 'point',
};

const CRONOMETER_DAILY: Preset = {
  ...CRONOMETER,
  requiredFields: ['date', 'energy', 'carbs', 'fat', 'protein'],
  markerHeaders: 'Completed',
  isFoodSummary: true,
};

const LOSE_IT: Preset = {
  name: 'Lose It',
  kind: 'food',
  headers: {
    date: 'Date',
    foodName: 'Name',
    meal: 'Meal|Type',
    amount: 'Quantity',
    unit: 'Units',
    energy: 'Calories|Kilojoules',
    isDeleted: 'Deleted',
    fat: 'Fat',
    protein: 'Protein',
    carbs: 'Carbohydrates',
  },
  requiredFields: ['date', 'foodName', 'amount', 'unit', 'energy'],
  // The exercise log has the required columns too.
  markerHeaders: 'Meal|Fat',
  dateOrder: 'monthFirst',
  decimalSeparator: 'point',
};

const MACRO_FACTOR: Preset = {
  name: 'MacroFactor',
  kind: 'food',
  headers: {
    date: 'Date',
    time: 'Time',
    foodName: 'Food Name',
    amount: 'Serving Qty',
    unit: 'Serving Size',
    energy: 'Calories',
    fat: 'Fat',
    carbs: 'Carbs',
    protein: 'Protein',
  },
  requiredFields: ['date', 'foodName', 'amount', 'energy'],
};

const MACRO_FACTOR_DAILY: Preset = {
  ...MACRO_FACTOR,
  requiredFields: ['date', 'energy'],
  markerHeaders: 'Expenditure',
  isFoodSummary: true,
};

export const FOOD_PRESETS = [
  MY_FITNESS_PAL,
  CRONOMETER,
  CRONOMETER_DAILY,
  LOSE_IT,
  MACRO_FACTOR,
  MACRO_FACTOR_DAILY,
];
