import type { CommonFood } from '../commonFood';

export const PLANT_PROTEINS: CommonFood[] = [
  {
    name: 'Tofu',
    aliases: ['firm tofu', 'bean curd'],
    usdaId: '16126',
    portionsG: { '1 serving': 125, '1 cup': 252, '1 block': 400 },
    isStaple: true,
  },
  {
    name: 'Silken tofu',
    aliases: ['soft tofu'],
    usdaId: '16127',
    portionsG: { '1 serving': 125, '1 cup': 248, '1 block': 340 },
  },
  {
    name: 'Fried tofu',
    aliases: ['crispy tofu'],
    usdaId: '16129',
    portionsG: { '1 serving': 85, '1 piece': 13 },
  },
  {
    name: 'Tempeh',
    usdaId: '16114',
    portionsG: { '1 serving': 100, '1 cup': 166, '1 block': 225 },
  },
  {
    name: 'Seitan',
    ingredientsG: { 'Wheat gluten': 33, Water: 67 },
    portionsG: { '1 serving': 100 },
  },
  {
    name: 'Veggie patty',
    aliases: ['quorn', 'soy mince', 'quorn mince', 'veggie mince'],
    usdaId: '16147',
    portionsG: { '1 patty': 85 },
  },
  {
    name: 'Veggie sausage',
    aliases: ['vegan sausage', 'vegetarian sausage', 'soy sausage', 'tofu sausage'],
    usdaId: '16107',
    portionsG: { '1 link': 45 },
  },
  {
    name: 'Tofu scramble',
    aliases: ['scrambled tofu'],
    ingredientsG: { Tofu: 170, 'Olive oil': 6 },
    portionsG: { '1 serving': 176, '1 cup': 220 },
  },
  { name: 'Falafel', aliases: ['felafel'], usdaId: '16138', portionsG: { '4 pieces': 88 } },
  { name: 'Paneer', usdaId: '01229', portionsG: { '1 serving': 80, '1 cup': 120 } },
];
