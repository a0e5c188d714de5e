import type { CommonFood } from '../commonFood';

export const SANDWICHES: CommonFood[] = [
  {
    name: 'Sandwich',
    aliases: ['sarnie', 'butty'],
    ingredientsG: { 'Sandwich bread': 64, Ham: 45, 'Cheddar cheese': 21, Lettuce: 10, Butter: 7 },
    portionsG: { '1 sandwich': 147 },
    baseName: 'Sandwich bread',
    isStaple: true,
  },
  {
    name: 'Ham sandwich',
    ingredientsG: { 'Sandwich bread': 64, Ham: 56, Butter: 7 },
    portionsG: { '1 sandwich': 127 },
  },
  {
    name: 'Ham and cheese sandwich',
    aliases: [
      'ham and cheese toastie',
      'croque monsieur',
      'cheese and ham sandwich',
      'cuban sandwich',
    ],
    ingredientsG: { 'Sandwich bread': 64, Ham: 56, 'Cheddar cheese': 28, Butter: 7 },
    portionsG: { '1 sandwich': 155 },
  },
  {
    name: 'Cheese sandwich',
    ingredientsG: { 'Sandwich bread': 64, 'Cheddar cheese': 42, Butter: 7 },
    portionsG: { '1 sandwich': 113 },
  },
  {
    name: 'Grilled cheese sandwich',
    aliases: ['grilled cheese', 'cheese toastie', 'toastie', 'melt'],
    ingredientsG: { 'Sandwich bread': 64, 'Cheddar cheese': 45, Butter: 12 },
    portionsG: { '1 sandwich': 121 },
  },
  {
    name: 'Turkey sandwich',
    ingredientsG: {
      'Sandwich bread': 64,
      'Deli turkey': 75,
      Lettuce: 10,
      Tomato: 20,
      Mayonnaise: 10,
    },
    portionsG: { '1 sandwich': 179 },
  },
  {
    name: 'Chicken sandwich',
    aliases: ['grilled chicken sandwich'],
    ingredientsG: { 'Sandwich bread': 64, 'Chicken breast': 85, Lettuce: 10, Mayonnaise: 12 },
    portionsG: { '1 sandwich': 171 },
  },
  {
    name: 'Chicken salad sandwich',
    aliases: ['chicken mayo sandwich'],
    ingredientsG: { 'Sandwich bread': 64, Chicken: 70, Mayonnaise: 20, Lettuce: 15 },
    portionsG: { '1 sandwich': 169 },
  },
  {
    name: 'Tuna sandwich',
    aliases: ['tuna salad sandwich', 'tuna mayo sandwich', 'tuna fish sandwich'],
    ingredientsG: { 'Sandwich bread': 64, Tuna: 75, Mayonnaise: 20 },
    portionsG: { '1 sandwich': 159 },
  },
  {
    name: 'Tuna melt',
    ingredientsG: {
      'Sandwich bread': 64,
      Tuna: 75,
      Mayonnaise: 20,
      'Cheddar cheese': 28,
      Butter: 5,
    },
    portionsG: { '1 sandwich': 192 },
  },
  {
    name: 'Egg sandwich',
    aliases: ['egg salad sandwich', 'egg mayo sandwich', 'egg and cress sandwich'],
    ingredientsG: { 'Sandwich bread': 64, 'Boiled egg': 75, Mayonnaise: 15 },
    portionsG: { '1 sandwich': 154 },
  },
  {
    name: 'Bacon sandwich',
    aliases: ['bacon butty', 'bacon sarnie', 'bacon roll', 'bacon bap'],
    ingredientsG: { 'Sandwich bread': 64, Bacon: 40, Butter: 7 },
    portionsG: { '1 sandwich': 111 },
  },
  {
    name: 'Bacon and egg roll',
    aliases: ['egg and bacon roll', 'sausage and egg roll'],
    ingredientsG: { 'Bread roll': 65, Bacon: 33, 'Fried egg': 46 },
    portionsG: { '1 roll': 144 },
  },
  {
    name: 'BLT',
    ingredientsG: { 'Sandwich bread': 64, Bacon: 33, Lettuce: 15, Tomato: 40, Mayonnaise: 14 },
    portionsG: { '1 sandwich': 166 },
  },
  {
    name: 'Club sandwich',
    aliases: ['turkey club', 'chicken club', 'club'],
    ingredientsG: {
      'Sandwich bread': 87,
      'Deli turkey': 70,
      Bacon: 25,
      Lettuce: 15,
      Tomato: 40,
      Mayonnaise: 20,
    },
    portionsG: { '1 sandwich': 257 },
  },
  {
    name: 'Peanut butter and jelly sandwich',
    aliases: ['pb and j', 'pbj', 'peanut butter and jam sandwich', 'peanut butter jelly sandwich'],
    ingredientsG: { 'Sandwich bread': 64, 'Peanut butter': 32, Jam: 20 },
    portionsG: { '1 sandwich': 116 },
  },
  {
    name: 'Peanut butter sandwich',
    ingredientsG: { 'Sandwich bread': 64, 'Peanut butter': 32 },
    portionsG: { '1 sandwich': 96 },
  },
  {
    name: 'Roast beef sandwich',
    aliases: ['french dip'],
    ingredientsG: { 'Sandwich bread': 64, 'Roast beef': 85, Mayonnaise: 10 },
    portionsG: { '1 sandwich': 159 },
  },
  {
    name: 'Reuben',
    ingredientsG: {
      'Rye bread': 64,
      'Corned beef': 100,
      'Swiss cheese': 28,
      Sauerkraut: 40,
      'Thousand Island dressing': 25,
    },
    portionsG: { '1 sandwich': 257 },
  },
  {
    name: 'Pulled pork sandwich',
    aliases: ['sloppy joe'],
    ingredientsG: { 'Burger bun': 60, 'Pulled pork': 150 },
    portionsG: { '1 sandwich': 210 },
  },
];
