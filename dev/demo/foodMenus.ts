import {
  combineFoods,
  createPortionedFood,
  type Meal,
  type PortionedFood,
  setPortionFactor,
} from '@workout-meal-log/domain/nutrition';

type DemoPortion = [label: string | null, weightG: number];
type DemoNutrients = [kcal: number, proteinG: number, carbsG: number, fatG: number];

function defineFood(
  description: string,
  portion: DemoPortion,
  nutrients: DemoNutrients,
): PortionedFood {
  const [portionLabel, portionWeightG] = portion;
  const [kcal, proteinG, carbsG, fatG] = nutrients;
  return createPortionedFood({
    description,
    portionLabel,
    portionWeightG,
    kcal,
    proteinG,
    carbsG,
    fatG,
    source: 'manual',
  });
}

const yogurt = defineFood('Greek yogurt, plain', [null, 250], [185, 25, 10, 5]);
const granola = defineFood('Granola', [null, 50], [220, 5, 32, 8]);
const blueberries = defineFood('Blueberries', [null, 100], [60, 1, 14, 0]);
const oats = defineFood('Overnight oats', ['1 bowl', 320], [390, 22, 54, 10]);
const flatWhite = defineFood('Flat white', ['1 cup', 180], [95, 6, 8, 4]);
const egg = defineFood('Poached egg', ['1 large', 50], [72, 6, 0, 5]);
const sourdough = defineFood('Sourdough bread', ['1 slice', 50], [133, 5, 26, 1]);
const riceBowl = defineFood('Chicken rice bowl', ['1 bowl', 450], [600, 46, 68, 16]);
const guacamole = defineFood('Guacamole', [null, 80], [127, 1, 6, 11]);
const soup = defineFood('Lentil soup', ['350 ml', 350], [261, 16, 38, 5]);
const feta = defineFood('Feta', [null, 60], [159, 9, 2, 13]);
const wrap = defineFood('Turkey and hummus wrap', ['1 wrap', 310], [560, 38, 54, 21]);
const fruitSalad = defineFood('Fruit salad', ['1 cup', 180], [98, 1, 24, 0]);
const salmon = defineFood('Salmon fillet', [null, 200], [392, 44, 0, 24]);
const potatoes = defineFood('Roast potatoes', [null, 300], [307, 6, 60, 5]);
const broccoli = defineFood('Broccoli, steamed', [null, 150], [65, 4, 10, 1]);
const bolognese = defineFood('Spaghetti bolognese', ['1 plate', 480], [690, 40, 82, 22]);
const salad = defineFood('Side salad, dressed', ['1 bowl', 130], [99, 2, 7, 7]);
const stirFry = defineFood('Beef stir-fry', ['1 plate', 380], [490, 45, 26, 23]);
const rice = defineFood('Jasmine rice', [null, 220], [286, 6, 62, 1]);
const shake = defineFood('Protein shake', ['300 ml', 300], [255, 32, 18, 6]);
const cottageCheese = defineFood('Cottage cheese', [null, 200], [168, 22, 8, 5]);
const trailMix = defineFood('Trail mix', ['1 handful', 45], [215, 6, 20, 13]);

/** The demo user eats one of these at each meal. Any four add up to about 2,200 kcal. */
export const MENUS: Record<Meal, PortionedFood[][]> = {
  breakfast: [
    [yogurt, granola, blueberries],
    [oats, flatWhite],
    [
      combineFoods([setPortionFactor(egg, 2), setPortionFactor(sourdough, 2)], {
        description: 'Poached eggs on sourdough',
        source: 'text',
      }),
      flatWhite,
    ],
  ],
  lunch: [
    [riceBowl, guacamole],
    [soup, setPortionFactor(sourdough, 2), feta],
    [wrap, fruitSalad],
  ],
  dinner: [
    [salmon, potatoes, broccoli],
    [bolognese, salad],
    [stirFry, rice],
  ],
  snack: [[shake], [cottageCheese, blueberries], [trailMix]],
};
