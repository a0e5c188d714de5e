import type { CommonFood } from '../commonFood';

export const DINER_DISHES: CommonFood[] = [
  {
    name: 'Chimichanga',
    ingredientsG: {
      'Flour tortilla': 85,
      'Ground beef': 85,
      'Refried beans': 55,
      'Cheddar cheese': 25,
      'Vegetable oil': 14,
    },
    portionsG: { '1 piece': 264 },
  },
  {
    name: 'Crunchwrap',
    aliases: ['crunchwrap supreme'],
    ingredientsG: {
      'Flour tortilla': 80,
      'Ground beef': 50,
      'Taco shell': 13,
      'Cheese sauce': 25,
      'Sour cream': 20,
      Lettuce: 25,
    },
    portionsG: { '1 piece': 213 },
  },
  {
    name: 'Chalupa',
    aliases: ['gordita', 'sope'],
    ingredientsG: {
      'Pita bread': 55,
      'Ground beef': 45,
      'Cheddar cheese': 10,
      'Sour cream': 15,
      'Vegetable oil': 6,
    },
    portionsG: { '1 piece': 131 },
  },
  {
    name: 'Jalapeño poppers',
    aliases: ['chile relleno'],
    ingredientsG: { Jalapeño: 50, 'Cream cheese': 50, Breadcrumbs: 20, 'Vegetable oil': 10 },
    portionsG: { '5 pieces': 130 },
  },
  { name: 'Onion rings', usdaId: '21130', portionsG: { '1 serving': 115, '1 ring': 14 } },
  {
    name: 'Potato skins',
    ingredientsG: { 'Baked potato': 110, 'Cheddar cheese': 35, Bacon: 12, 'Sour cream': 20 },
    portionsG: { '4 pieces': 177 },
  },
  {
    name: 'Elote',
    aliases: ['street corn', 'esquites'],
    ingredientsG: { Corn: 110, Mayonnaise: 14, 'Queso fresco': 14 },
    portionsG: { '1 serving': 138 },
  },
  { name: 'Corned beef hash', aliases: ['hash'], usdaId: '22908', portionsG: { '1 cup': 236 } },
  { name: 'Salisbury steak', usdaId: '32031', portionsG: { '1 serving': 220 } },
  {
    name: 'Chicken-fried steak',
    aliases: ['country fried steak'],
    ingredientsG: { Beef: 120, Flour: 25, 'Vegetable oil': 18, 'White sauce': 70 },
    portionsG: { '1 serving': 233 },
  },
  {
    name: 'Haggis',
    ingredientsG: { 'Ground lamb': 90, Liver: 35, Oats: 35, Onion: 20 },
    portionsG: { '1 serving': 180 },
  },
  {
    name: 'Bubble and squeak',
    aliases: ['colcannon', 'champ'],
    ingredientsG: { 'Mashed potatoes': 150, Cabbage: 60 },
    portionsG: { '1 serving': 210 },
  },
  {
    name: 'Kedgeree',
    ingredientsG: { 'White rice': 200, Haddock: 90, 'Boiled egg': 50, Butter: 12 },
    portionsG: { '1 plate': 352 },
  },
  {
    name: 'Big Mac meal',
    aliases: ['burger meal', 'quarter pounder meal', 'whopper meal'],
    ingredientsG: { 'Big Mac': 219, 'French fries': 117, Cola: 520 },
    portionsG: { '1 medium': 856 },
  },
  {
    name: 'Happy Meal',
    ingredientsG: { 'Chicken nuggets': 64, 'French fries': 71, 'Apple juice': 200 },
    portionsG: { '1 serving': 335 },
  },
];
