import type { CommonFood } from '../commonFood';

export const SIDE_BREADS: CommonFood[] = [
  {
    name: 'Garlic bread',
    aliases: ['garlic toast', 'garlic knots', 'dough balls'],
    usdaId: '18963',
    portionsG: { '2 slices': 60, '1 piece': 30 },
  },
  { name: 'Breadstick', aliases: ['bread stick'], usdaId: '21520', portionsG: { '1 piece': 43 } },
  {
    name: 'Cornbread',
    aliases: ['corn bread'],
    usdaId: '18024',
    portionsG: { '1 piece': 65, '1 slice': 65 },
  },
  {
    name: 'Buttermilk biscuit',
    aliases: ['southern biscuit'],
    usdaId: '21142',
    portionsG: { '1 biscuit': 55 },
  },
  {
    name: 'Croissant',
    aliases: ['butter croissant'],
    usdaId: '18239',
    portionsG: { '1 medium': 57 },
    isStaple: true,
  },
  {
    name: 'Yorkshire pudding',
    aliases: ['popover'],
    ingredientsG: { Flour: 11, Egg: 11, Milk: 10, 'Vegetable oil': 3 },
    portionsG: { '1 piece': 35 },
  },
  { name: 'Croutons', usdaId: '18243', portionsG: { '1 serving': 14, '1 cup': 40 } },
];
