import type { CommonFood } from '../commonFood';

export const REGIONAL_SANDWICHES: CommonFood[] = [
  {
    name: 'Sausage biscuit',
    aliases: ['chicken biscuit'],
    usdaId: '21009',
    portionsG: { '1 biscuit': 117 },
  },
  {
    name: 'Egg and cheese biscuit',
    aliases: ['cheese biscuit', 'egg biscuit', 'breakfast biscuit', 'mcgriddle'],
    ingredientsG: { 'Buttermilk biscuit': 70, Egg: 50, 'American cheese': 16 },
    portionsG: { '1 biscuit': 136 },
  },
  {
    name: 'Breakfast bagel',
    aliases: ['bagel sandwich', 'breakfast roll', 'breakfast bap'],
    ingredientsG: { Bagel: 105, Egg: 50, Bacon: 22, 'American cheese': 21 },
    portionsG: { '1 bagel': 198 },
  },
  {
    name: 'Chick-fil-A sandwich',
    aliases: ['chick fil a chicken sandwich'],
    usdaId: '21526',
    portionsG: { '1 sandwich': 183 },
  },
  {
    name: 'Patty melt',
    ingredientsG: {
      'Rye bread': 64,
      'Beef patty': 100,
      'Swiss cheese': 40,
      'Fried onions': 30,
      Butter: 10,
    },
    portionsG: { '1 sandwich': 244 },
  },
  {
    name: 'Croque madame',
    aliases: ['monte cristo'],
    ingredientsG: { 'Sandwich bread': 64, Ham: 50, Gruyère: 40, 'Fried egg': 46, Butter: 8 },
    portionsG: { '1 sandwich': 208 },
  },
  {
    name: "Po' boy",
    aliases: ['poboy'],
    ingredientsG: { 'Sub roll': 100, 'Fried shrimp': 120, Lettuce: 20, Mayonnaise: 20 },
    portionsG: { '1 sandwich': 260 },
  },
  {
    name: 'Torta',
    ingredientsG: { 'Sub roll': 100, 'Pork shoulder': 90, 'Refried beans': 40, Avocado: 35 },
    portionsG: { '1 sandwich': 265 },
  },
  {
    name: 'Kathi roll',
    aliases: ['kati roll', 'frankie'],
    ingredientsG: { Paratha: 79, 'Skinless chicken thigh': 85, Onion: 25 },
    portionsG: { '1 roll': 189 },
  },
  {
    name: 'Chip butty',
    ingredientsG: { 'Sandwich bread': 64, 'French fries': 100, Butter: 10 },
    portionsG: { '1 sandwich': 174 },
  },
];
