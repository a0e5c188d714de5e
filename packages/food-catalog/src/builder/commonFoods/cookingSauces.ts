import type { CommonFood } from '../commonFood';

export const COOKING_SAUCES: CommonFood[] = [
  {
    name: 'Tomato sauce',
    aliases: [
      'marinara',
      'pasta sauce',
      'spaghetti sauce',
      'red sauce',
      'pizza sauce',
      'sauce',
      'napoletana',
      'pomodoro sauce',
    ],
    usdaId: '06931',
    portionsG: { '1 serving': 125, '1 cup': 257 },
  },
  {
    name: 'Meat sauce',
    aliases: ['bolognese sauce', 'ragu'],
    ingredientsG: { 'Ground beef': 70, 'Tomato sauce': 120 },
    portionsG: { '1 serving': 190, '1 cup': 250 },
  },
  {
    name: 'White sauce',
    aliases: ['bechamel', 'cream sauce', 'mushroom sauce', 'peppercorn sauce'],
    usdaId: '06166',
    portionsG: { '1 serving': 62, '1 cup': 250 },
  },
  {
    name: 'Alfredo sauce',
    ingredientsG: { 'Heavy cream': 40, Milk: 25, Parmesan: 10, Butter: 5 },
    portionsG: { '1 serving': 80, '1 cup': 250 },
  },
  {
    name: 'Cheese sauce',
    aliases: ['queso', 'nacho cheese', 'cheese dip'],
    usdaId: '06930',
    portionsG: { '1 serving': 63, '1 cup': 252 },
  },
  {
    name: 'Hollandaise',
    aliases: ['bearnaise'],
    ingredientsG: { Butter: 20, 'Egg yolk': 10, 'Lemon juice': 4 },
    portionsG: { '2 tbsp': 34 },
  },
  {
    name: 'Pesto',
    aliases: ['basil pesto', 'chimichurri'],
    usdaId: '06626',
    portionsG: { '2 tbsp': 32 },
  },
  {
    name: 'Gravy',
    usdaId: '06116',
    portionsG: { '1 serving': 60, '1 cup': 233 },
    hasFlavors: true,
  },
  {
    name: 'Curry sauce',
    aliases: ['masala sauce'],
    ingredientsG: {
      'Canned tomatoes': 90,
      Onion: 45,
      'Canned coconut milk': 35,
      'Vegetable oil': 10,
    },
    portionsG: { '1 serving': 180, '1 cup': 240 },
  },
];
