import type { CommonFood } from '../commonFood';

export const DIPS: CommonFood[] = [
  {
    name: 'Tartar sauce',
    aliases: ['tartare sauce'],
    usdaId: '27049',
    portionsG: { '2 tbsp': 30 },
  },
  { name: 'Cranberry sauce', usdaId: '09081', portionsG: { '2 tbsp': 34 } },
  {
    name: 'Chutney',
    aliases: ['relish', 'mango chutney', 'branston pickle'],
    usdaId: '11945',
    portionsG: { '1 tbsp': 15 },
    hasFlavors: true,
  },
  {
    name: 'Salsa',
    aliases: ['pico de gallo', 'pico', 'salsa verde'],
    usdaId: '06164',
    portionsG: { '2 tbsp': 36 },
    hasFlavors: true,
  },
  {
    name: 'Guacamole',
    aliases: ['guac'],
    ingredientsG: { Avocado: 85, Tomato: 8, Onion: 5, 'Lime juice': 2 },
    portionsG: { '1 serving': 60, '1 cup': 230 },
  },
  {
    name: 'Hummus',
    aliases: ['houmous', 'humous', 'hommus'],
    usdaId: '16158',
    portionsG: { '1 serving': 60, '1 tbsp': 15, '1 pot': 200 },
    hasFlavors: true,
    isStaple: true,
  },
  {
    name: 'Tzatziki',
    aliases: ['raita', 'yogurt sauce', 'mint sauce'],
    ingredientsG: { 'Full-fat Greek yogurt': 70, Cucumber: 27, 'Olive oil': 3 },
    portionsG: { '1 serving': 45, '1 tbsp': 15 },
  },
  {
    name: 'Baba ganoush',
    aliases: ['baba ghanoush'],
    ingredientsG: { Eggplant: 80, Tahini: 13, 'Olive oil': 4, 'Lemon juice': 3 },
    portionsG: { '1 serving': 60, '1 tbsp': 15 },
  },
  {
    name: 'Ranch dressing',
    aliases: ['ranch', 'ranch dip', 'dip'],
    usdaId: '04639',
    portionsG: { '2 tbsp': 30 },
  },
  { name: 'Caesar dressing', usdaId: '43015', portionsG: { '2 tbsp': 30 } },
];
