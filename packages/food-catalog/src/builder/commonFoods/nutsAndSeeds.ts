import type { CommonFood } from '../commonFood';

export const NUTS_AND_SEEDS: CommonFood[] = [
  {
    name: 'Almonds',
    usdaId: '12061',
    portionsG: { '1 handful': 28, '1 almond': 1.2, '1 cup': 143 },
    isStaple: true,
  },
  {
    name: 'Mixed nuts',
    aliases: ['nuts'],
    usdaId: '12135',
    portionsG: { '1 handful': 28, '1 nut': 1.4, '1 cup': 137, '1 bag': 50 },
  },
  {
    name: 'Peanuts',
    usdaId: '16390',
    portionsG: { '1 handful': 28, '1 peanut': 0.9, '1 cup': 146, '1 bag': 50 },
  },
  {
    name: 'Cashews',
    usdaId: '12085',
    portionsG: { '1 handful': 28, '1 cashew': 1.6, '1 cup': 137 },
  },
  { name: 'Walnuts', usdaId: '12155', portionsG: { '1 handful': 28, '1 walnut': 4, '1 cup': 117 } },
  { name: 'Pecans', usdaId: '12142', portionsG: { '1 handful': 28, '1 pecan': 2.8, '1 cup': 109 } },
  {
    name: 'Pistachios',
    usdaId: '12152',
    portionsG: { '1 handful': 28, '1 pistachio': 0.6, '1 cup': 123 },
  },
  {
    name: 'Hazelnuts',
    usdaId: '12120',
    portionsG: { '1 handful': 28, '1 hazelnut': 1.4, '1 cup': 135 },
  },
  {
    name: 'Macadamias',
    usdaId: '12131',
    portionsG: { '1 handful': 28, '1 macadamia': 2.6, '1 cup': 134 },
  },
  { name: 'Brazil nuts', usdaId: '12078', portionsG: { '1 handful': 28, '1 nut': 5 } },
  { name: 'Pine nuts', usdaId: '12147', portionsG: { '1 tbsp': 9 } },
  {
    name: 'Soy nuts',
    aliases: ['roasted soybeans'],
    usdaId: '16111',
    portionsG: { '1 handful': 28 },
  },
  { name: 'Chestnuts', usdaId: '12167', portionsG: { '1 serving': 50, '1 chestnut': 8 } },
  {
    name: 'Coconut',
    aliases: ['desiccated coconut', 'coconut flakes'],
    usdaId: '12108',
    portionsG: { '2 tbsp': 10 },
  },
  { name: 'Chia seeds', aliases: ['chia'], usdaId: '12006', portionsG: { '1 tbsp': 12 } },
  {
    name: 'Flaxseed',
    aliases: ['flax', 'flax seeds', 'linseed'],
    usdaId: '12220',
    portionsG: { '1 tbsp': 10 },
  },
  { name: 'Pumpkin seeds', aliases: ['pepitas'], usdaId: '12014', portionsG: { '2 tbsp': 16 } },
  { name: 'Sunflower seeds', usdaId: '12036', portionsG: { '2 tbsp': 18 } },
  { name: 'Sesame seeds', aliases: ['sesame'], usdaId: '12023', portionsG: { '1 tsp': 3 } },
  { name: 'Hemp seeds', aliases: ['hemp hearts'], usdaId: '12012', portionsG: { '1 tbsp': 10 } },
  {
    name: 'Mixed seeds',
    aliases: ['seeds'],
    ingredientsG: { 'Pumpkin seeds': 4, 'Sunflower seeds': 4, Flaxseed: 2 },
    portionsG: { '1 tbsp': 10 },
  },
  {
    name: 'Trail mix',
    aliases: ['fruit and nut mix'],
    usdaId: '19059',
    portionsG: { '1 handful': 38, '1 cup': 150, '1 bag': 56 },
  },
];
