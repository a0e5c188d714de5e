import type { FoodCategory } from '../../foodTraits';
import type { CommonFood } from '../commonFood';
import { ALCOHOLIC_DRINKS } from './alcoholicDrinks';
import { ASIAN_STREET_FOOD } from './asianStreetFood';
import { BERRIES_AND_DRIED_FRUIT } from './berriesAndDriedFruit';
import { BREADS } from './breads';
import { BREAKFAST_BAKES } from './breakfastBakes';
import { BURGERS } from './burgers';
import { CEREALS } from './cereals';
import { CHEESES } from './cheeses';
import { CONFECTIONERY } from './confectionery';
import { COOKED_VEGETABLES } from './cookedVegetables';
import { COOKIES } from './cookies';
import { COOKING_INGREDIENTS } from './cookingIngredients';
import { COOKING_SAUCES } from './cookingSauces';
import { CREAMS_AND_TOPPINGS } from './creamsAndToppings';
import { DESSERTS } from './desserts';
import { DINER_DISHES } from './dinerDishes';
import { DIPS } from './dips';
import { DRESSINGS_AND_SEASONINGS } from './dressingsAndSeasonings';
import { EAST_ASIAN_DISHES } from './eastAsianDishes';
import { EGGS } from './eggs';
import { FATS_AND_SPREADS } from './fatsAndSpreads';
import { FLATBREADS } from './flatbreads';
import { FROZEN_DESSERTS } from './frozenDesserts';
import { FRUIT } from './fruit';
import { HOME_DISHES } from './homeDishes';
import { HOT_DRINKS } from './hotDrinks';
import { LEGUMES } from './legumes';
import { MEXICAN_DISHES } from './mexicanDishes';
import { MILKS } from './milks';
import { NUTS_AND_SEEDS } from './nutsAndSeeds';
import { OMELETTES } from './omelettes';
import { PASTA_AND_GRAINS } from './pastaAndGrains';
import { PASTA_DISHES } from './pastaDishes';
import { PIZZAS } from './pizzas';
import { PLANT_PROTEINS } from './plantProteins';
import { PORK } from './pork';
import { POTATOES } from './potatoes';
import { POULTRY } from './poultry';
import { PUDDINGS } from './puddings';
import { RED_MEAT } from './redMeat';
import { REGIONAL_DISHES } from './regionalDishes';
import { REGIONAL_SANDWICHES } from './regionalSandwiches';
import { RICE } from './rice';
import { ROLLS_AND_TOASTS } from './rollsAndToasts';
import { SALADS } from './salads';
import { SALAD_VEGETABLES } from './saladVegetables';
import { SANDWICHES } from './sandwiches';
import { SAUCES } from './sauces';
import { SEAFOOD } from './seafood';
import { SIDE_BREADS } from './sideBreads';
import { SNACKS } from './snacks';
import { SOFT_DRINKS } from './softDrinks';
import { SOUPS } from './soups';
import { SOUTH_ASIAN_DISHES } from './southAsianDishes';
import { SPECIALTY_FOODS } from './specialtyFoods';
import { SPECIALTY_PRODUCE } from './specialtyProduce';
import { STEWS_AND_BAKES } from './stewsAndBakes';
import { SUSHI_AND_BOWLS } from './sushiAndBowls';
import { WATERS_AND_JUICES } from './watersAndJuices';
import { WRAPS } from './wraps';
import { YOGURTS } from './yogurts';

export const COMMON_FOOD_GROUPS: { category: FoodCategory; foods: CommonFood[] }[] = [
  { category: 'alcohol', foods: ALCOHOLIC_DRINKS },
  { category: 'bread', foods: [...BREADS, ...FLATBREADS, ...SIDE_BREADS] },
  { category: 'cereal', foods: CEREALS },
  { category: 'cheese', foods: CHEESES },
  { category: 'coldDrink', foods: [...SOFT_DRINKS, ...WATERS_AND_JUICES] },
  {
    category: 'condiment',
    foods: [
      ...COOKING_INGREDIENTS,
      ...COOKING_SAUCES,
      ...CREAMS_AND_TOPPINGS,
      ...DIPS,
      ...DRESSINGS_AND_SEASONINGS,
      ...FATS_AND_SPREADS,
      ...SAUCES,
    ],
  },
  {
    category: 'dish',
    foods: [
      ...ASIAN_STREET_FOOD,
      ...DINER_DISHES,
      ...EAST_ASIAN_DISHES,
      ...HOME_DISHES,
      ...MEXICAN_DISHES,
      ...PASTA_DISHES,
      ...REGIONAL_DISHES,
      ...SOUTH_ASIAN_DISHES,
      ...STEWS_AND_BAKES,
      ...SUSHI_AND_BOWLS,
    ],
  },
  { category: 'egg', foods: EGGS },
  { category: 'fruit', foods: [...BERRIES_AND_DRIED_FRUIT, ...FRUIT] },
  { category: 'hotDrink', foods: HOT_DRINKS },
  { category: 'legume', foods: LEGUMES },
  { category: 'meat', foods: [...PORK, ...POULTRY, ...RED_MEAT] },
  { category: 'milk', foods: MILKS },
  { category: 'nut', foods: NUTS_AND_SEEDS },
  { category: 'omelette', foods: OMELETTES },
  { category: 'pizza', foods: PIZZAS },
  { category: 'plantProtein', foods: PLANT_PROTEINS },
  { category: 'salad', foods: SALADS },
  {
    category: 'sandwich',
    foods: [...BURGERS, ...REGIONAL_SANDWICHES, ...ROLLS_AND_TOASTS, ...SANDWICHES, ...WRAPS],
  },
  { category: 'seafood', foods: SEAFOOD },
  { category: 'snack', foods: [...SNACKS, ...SPECIALTY_FOODS] },
  { category: 'soup', foods: SOUPS },
  { category: 'starch', foods: [...PASTA_AND_GRAINS, ...POTATOES, ...RICE] },
  {
    category: 'sweet',
    foods: [
      ...BREAKFAST_BAKES,
      ...CONFECTIONERY,
      ...COOKIES,
      ...DESSERTS,
      ...FROZEN_DESSERTS,
      ...PUDDINGS,
    ],
  },
  {
    category: 'vegetable',
    foods: [...COOKED_VEGETABLES, ...SALAD_VEGETABLES, ...SPECIALTY_PRODUCE],
  },
  { category: 'yogurt', foods: YOGURTS },
];
