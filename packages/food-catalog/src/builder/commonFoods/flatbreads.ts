import type { CommonFood } from '../commonFood';

export const FLATBREADS: CommonFood[] = [
  {
    name: 'Pita bread',
    aliases: ['pita', 'flatbread', 'flat bread', 'lavash'],
    usdaId: '18041',
    portionsG: { '1 medium': 60 },
  },
  {
    name: 'Naan',
    aliases: ['nan', 'garlic naan', 'peshwari naan', 'butter naan'],
    usdaId: '28307',
    portionsG: { '1 piece': 90 },
  },
  {
    name: 'Chapati',
    aliases: ['roti', 'chapatti', 'phulka'],
    usdaId: '28306',
    portionsG: { '1 piece': 43 },
  },
  {
    name: 'Paratha',
    aliases: ['aloo paratha', 'parotta', 'puri'],
    usdaId: '28286',
    portionsG: { '1 piece': 79 },
  },
  {
    name: 'Flour tortilla',
    aliases: ['tortilla', 'tortilla wrap'],
    usdaId: '18364',
    portionsG: { '1 medium': 60, '1 small': 32, '1 large': 72 },
  },
  { name: 'Whole wheat tortilla', usdaId: '28295', portionsG: { '1 medium': 60 } },
  { name: 'Corn tortilla', usdaId: '18363', portionsG: { '1 medium': 26 } },
  { name: 'Taco shell', aliases: ['tostada'], usdaId: '18360', portionsG: { '1 shell': 13 } },
  { name: 'Arepa', usdaId: '36415', portionsG: { '1 piece': 98 } },
];
