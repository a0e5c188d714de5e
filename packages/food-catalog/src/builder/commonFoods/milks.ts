import type { CommonFood } from '../commonFood';

export const MILKS: CommonFood[] = [
  {
    name: 'Milk',
    aliases: [
      '2% milk',
      'semi skimmed milk',
      'semi skimmed',
      'semi skim milk',
      'reduced fat milk',
      'cows milk',
    ],
    usdaId: '01079',
    portionsG: { '1 cup': 244, '1 splash': 30 },
    isStaple: true,
  },
  {
    name: 'Whole milk',
    aliases: ['full fat milk', 'full cream milk'],
    usdaId: '01077',
    portionsG: { '1 cup': 244, '1 splash': 30 },
  },
  {
    name: 'Low-fat milk',
    aliases: ['1% milk', 'light milk'],
    usdaId: '01082',
    portionsG: { '1 cup': 244, '1 splash': 30 },
  },
  {
    name: 'Skim milk',
    aliases: ['skimmed milk', 'nonfat milk'],
    usdaId: '01085',
    portionsG: { '1 cup': 245, '1 splash': 30 },
  },
  {
    name: 'Chocolate milk',
    aliases: ['strawberry milk'],
    usdaId: '01104',
    portionsG: { '1 cup': 250 },
  },
  {
    name: 'Almond milk',
    aliases: ['unsweetened almond milk', 'cashew milk', 'nut milk'],
    usdaId: '14091',
    portionsG: { '1 cup': 240, '1 splash': 30 },
  },
  {
    name: 'Soy milk',
    aliases: ['soya milk', 'soymilk'],
    usdaId: '16139',
    portionsG: { '1 cup': 243, '1 splash': 30 },
  },
  {
    name: 'Oat milk',
    aliases: ['oatmilk', 'oatly'],
    ingredientsG: { Oats: 10, 'Vegetable oil': 1.2, Water: 89 },
    portionsG: { '1 cup': 240, '1 splash': 30 },
  },
  { name: 'Rice milk', usdaId: '14639', portionsG: { '1 cup': 240, '1 splash': 30 } },
  { name: 'Buttermilk', aliases: ['ayran'], usdaId: '01088', portionsG: { '1 cup': 245 } },
  {
    name: 'Kefir',
    aliases: ['yogurt drink', 'drinking yogurt', 'actimel', 'yakult'],
    usdaId: '01289',
    portionsG: { '1 cup': 243 },
  },
];
