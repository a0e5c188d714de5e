import type { CommonFood } from '../commonFood';

export const PUDDINGS: CommonFood[] = [
  {
    name: 'Chocolate pudding',
    aliases: ['pudding'],
    usdaId: '19183',
    portionsG: { '1 pot': 110, '1 cup': 260 },
  },
  {
    name: 'Custard',
    aliases: ['vanilla pudding'],
    usdaId: '19207',
    portionsG: { '1 serving': 140, '1 cup': 280 },
  },
  {
    name: 'Rice pudding',
    aliases: ['kheer', 'arroz con leche'],
    usdaId: '19193',
    portionsG: { '1 serving': 150, '1 cup': 250 },
  },
  { name: 'Chocolate mousse', aliases: ['mousse'], usdaId: '19182', portionsG: { '1 pot': 100 } },
  {
    name: 'Flan',
    aliases: ['creme caramel'],
    usdaId: '19094',
    portionsG: { '1 serving': 153, '1 slice': 153 },
  },
  {
    name: 'Crème brûlée',
    aliases: ['panna cotta'],
    ingredientsG: { 'Heavy cream': 80, 'Egg yolk': 17, Sugar: 18 },
    portionsG: { '1 pot': 115 },
  },
  {
    name: 'Trifle',
    ingredientsG: {
      Custard: 60,
      'Sponge cake': 25,
      'Jell-O': 45,
      'Heavy cream': 25,
      Strawberries: 20,
    },
    portionsG: { '1 serving': 175 },
  },
  {
    name: 'Jell-O',
    aliases: ['jello', 'gelatin dessert'],
    usdaId: '19173',
    portionsG: { '1 pot': 100, '1 cup': 270 },
  },
  {
    name: 'Chia pudding',
    aliases: ['chia seed pudding'],
    ingredientsG: { 'Chia seeds': 30, Milk: 160, Honey: 10 },
    portionsG: { '1 pot': 200 },
  },
  {
    name: 'Mango sticky rice',
    ingredientsG: { 'Sticky rice': 130, Mango: 100, 'Canned coconut milk': 50, Sugar: 15 },
    portionsG: { '1 serving': 295 },
  },
  {
    name: 'Mochi',
    ingredientsG: { 'Rice flour': 15, Sugar: 12, Water: 13 },
    portionsG: { '1 piece': 40 },
  },
];
