import type { CommonFood } from '../commonFood';

export const SAUCES: CommonFood[] = [
  {
    name: 'Ketchup',
    aliases: ['catsup', 'tomato ketchup'],
    usdaId: '11935',
    portionsG: { '1 tbsp': 17, '1 pack': 9 },
  },
  {
    name: 'Mayonnaise',
    aliases: ['mayo', 'aioli', 'garlic mayo', 'garlic sauce', 'spicy mayo', 'chipotle mayo'],
    usdaId: '04025',
    portionsG: { '1 tbsp': 14, '1 pack': 12 },
  },
  { name: 'Light mayonnaise', usdaId: '04641', portionsG: { '1 tbsp': 15 } },
  {
    name: 'Mustard',
    aliases: ['dijon', 'dijon mustard'],
    usdaId: '02046',
    portionsG: { '1 tsp': 5 },
  },
  {
    name: 'Barbecue sauce',
    aliases: ['bbq sauce', 'bbq', 'barbecue'],
    usdaId: '06150',
    portionsG: { '2 tbsp': 34 },
  },
  {
    name: 'Brown sauce',
    aliases: ['steak sauce', 'hp sauce'],
    usdaId: '27048',
    portionsG: { '1 tbsp': 17 },
  },
  {
    name: 'Hot sauce',
    aliases: [
      'tabasco',
      'chili sauce',
      'buffalo sauce',
      'buffalo',
      'peri peri sauce',
      'franks red hot',
      'cholula',
    ],
    usdaId: '06168',
    portionsG: { '1 tsp': 5 },
  },
  {
    name: 'Sriracha',
    aliases: ['gochujang', 'harissa', 'sambal'],
    usdaId: '06631',
    portionsG: { '1 tsp': 6.5 },
  },
  {
    name: 'Soy sauce',
    aliases: ['soya sauce', 'tamari', 'soy'],
    usdaId: '16123',
    portionsG: { '1 tbsp': 16 },
  },
  { name: 'Teriyaki sauce', aliases: ['teriyaki'], usdaId: '06112', portionsG: { '2 tbsp': 36 } },
  {
    name: 'Hoisin sauce',
    aliases: ['hoisin', 'plum sauce', 'black bean sauce'],
    usdaId: '06175',
    portionsG: { '1 tbsp': 16 },
  },
  { name: 'Oyster sauce', usdaId: '06176', portionsG: { '1 tbsp': 18 } },
  { name: 'Fish sauce', usdaId: '06179', portionsG: { '1 tbsp': 18 } },
  {
    name: 'Worcestershire sauce',
    aliases: ['worcestershire'],
    usdaId: '06971',
    portionsG: { '1 tsp': 6 },
  },
  {
    name: 'Sweet and sour sauce',
    aliases: ['sweet chili sauce', 'sweet chilli', 'dipping sauce'],
    usdaId: '27050',
    portionsG: { '2 tbsp': 35 },
  },
  { name: 'Peanut sauce', aliases: ['satay sauce'], usdaId: '27059', portionsG: { '2 tbsp': 34 } },
];
