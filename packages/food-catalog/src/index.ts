export { BARCODE_FORMATS, type BarcodeFormat, normalizeBarcode } from './barcode';
export { type CatalogFood, computeFoodNutrients, type FoodPortion } from './catalogFood';
export { isMealSentence } from './parser/isMealSentence';
export { MAX_MEAL_TEXT_LENGTH, type ParsedMeal, type ParsedMealItem } from './parser/parsedMeal';
export { parseMealText } from './parser/parseMealText';
export { findFoodByBarcode, readFood } from './readFood';
export type { CatalogDatabase } from './schema';
export { searchFoods } from './search/searchFoods';
