import type { CommonFood } from '../commonFood';

export const COOKING_INGREDIENTS: CommonFood[] = [
  {
    name: 'Chickpea flour',
    aliases: ['gram flour', 'besan'],
    usdaId: '16157',
    portionsG: { '1 tbsp': 6 },
  },
  { name: 'Coffee liqueur', aliases: ['kahlua'], usdaId: '14414', portionsG: { '1 shot': 52 } },
  { name: 'Dry instant noodles', usdaId: '06583', portionsG: { '1 pack': 85 } },
  { name: 'Wheat gluten', usdaId: '48052', portionsG: { '1 tbsp': 8 } },
  { name: 'Plain papad', usdaId: '42200', portionsG: { '1 piece': 10 } },
  {
    name: 'Phyllo pastry',
    aliases: ['filo', 'filo pastry', 'phyllo'],
    usdaId: '18338',
    portionsG: { '1 sheet': 19 },
  },
  { name: 'Ladyfinger', aliases: ['sponge finger'], usdaId: '18175', portionsG: { '1 piece': 11 } },
  { name: 'Rice flour', usdaId: '20061', portionsG: { '1 tbsp': 10 } },
  { name: 'Tapioca pearls', aliases: ['tapioca'], usdaId: '20068', portionsG: { '1 serving': 30 } },
  { name: 'Enchilada sauce', usdaId: '27063', portionsG: { '1 serving': 60, '1 cup': 240 } },
  { name: 'Wonton wrapper', usdaId: '18368', portionsG: { '1 piece': 8 } },
  {
    name: 'Pie crust',
    aliases: ['shortcrust pastry'],
    usdaId: '18336',
    portionsG: { '1 slice': 23 },
  },
  { name: 'Puff pastry', usdaId: '18211', portionsG: { '1 serving': 45 } },
  { name: 'Grape leaves', aliases: ['vine leaves'], usdaId: '11974', portionsG: { '1 cup': 14 } },
];
