import type { CommonFood } from '../commonFood';

export const EGGS: CommonFood[] = [
  {
    name: 'Egg',
    aliases: ['whole egg'],
    usdaId: '01123',
    portionsG: { '1 large': 50, '1 medium': 44, '1 small': 38, '1 cup': 243 },
    isStaple: true,
  },
  {
    name: 'Boiled egg',
    aliases: ['hard boiled egg', 'soft boiled egg', 'hardboiled egg'],
    usdaId: '01129',
    portionsG: { '1 large': 50, '1 medium': 44, '1 small': 38, '1 cup': 136 },
    isStaple: true,
  },
  {
    name: 'Fried egg',
    aliases: [
      'sunny side up egg',
      'egg sunny side up',
      'egg over easy',
      'over easy egg',
      'egg over medium',
    ],
    usdaId: '01128',
    portionsG: { '1 large': 46, '1 medium': 40 },
  },
  { name: 'Poached egg', usdaId: '01131', portionsG: { '1 large': 50, '1 medium': 44 } },
  {
    name: 'Scrambled eggs',
    aliases: ['egg scramble', 'scramble', 'egg bhurji'],
    usdaId: '01132',
    portionsG: { '2 eggs': 122, '1 large': 61, '1 cup': 220 },
    isStaple: true,
  },
  {
    name: 'Egg white',
    aliases: ['liquid egg whites'],
    usdaId: '01124',
    portionsG: { '1 large': 33, '1 cup': 243 },
  },
  { name: 'Egg yolk', aliases: ['yolk'], usdaId: '01125', portionsG: { '1 large': 17 } },
  {
    name: 'Deviled eggs',
    aliases: ['devilled eggs'],
    ingredientsG: { 'Boiled egg': 50, Mayonnaise: 10 },
    portionsG: { '2 pieces': 60 },
  },
  {
    name: 'Egg salad',
    aliases: ['egg mayo', 'egg mayonnaise'],
    ingredientsG: { 'Boiled egg': 85, Mayonnaise: 20 },
    portionsG: { '1 serving': 105, '1 cup': 222 },
  },
  {
    name: 'Egg bites',
    aliases: ['egg cups'],
    ingredientsG: { Egg: 80, 'Cottage cheese': 30, 'Cheddar cheese': 20 },
    portionsG: { '2 pieces': 130 },
  },
  {
    name: 'Scotch egg',
    ingredientsG: { 'Boiled egg': 50, Sausage: 48, Breadcrumbs: 12, 'Vegetable oil': 3 },
    portionsG: { '1 piece': 113 },
  },
];
