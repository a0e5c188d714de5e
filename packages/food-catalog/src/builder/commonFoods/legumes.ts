import type { CommonFood } from '../commonFood';

export const LEGUMES: CommonFood[] = [
  {
    name: 'Beans',
    aliases: ['pinto beans', 'mixed beans', 'borlotti beans', 'bean seed', 'legumes', 'pulses'],
    usdaId: '16043',
    portionsG: { '1 serving': 130, '1 cup': 171, '1 can': 250 },
  },
  {
    name: 'Black beans',
    usdaId: '16015',
    portionsG: { '1 serving': 130, '1 cup': 172, '1 can': 250 },
  },
  {
    name: 'Kidney beans',
    aliases: ['red beans'],
    usdaId: '16028',
    portionsG: { '1 serving': 130, '1 cup': 177, '1 can': 250 },
  },
  {
    name: 'White beans',
    aliases: ['cannellini', 'navy beans', 'haricot beans'],
    usdaId: '16050',
    portionsG: { '1 serving': 130, '1 cup': 179, '1 can': 250 },
  },
  {
    name: 'Butter beans',
    aliases: ['lima beans'],
    usdaId: '16072',
    portionsG: { '1 serving': 130, '1 cup': 188, '1 can': 250 },
  },
  {
    name: 'Fava beans',
    aliases: ['broad beans', 'ful', 'ful medames'],
    usdaId: '16053',
    portionsG: { '1 serving': 130, '1 cup': 170 },
  },
  {
    name: 'Baked beans',
    aliases: ['heinz beans'],
    usdaId: '16006',
    portionsG: { '1 serving': 200, '1 cup': 254, '1 can': 415 },
  },
  {
    name: 'Refried beans',
    aliases: ['frijoles'],
    usdaId: '16403',
    portionsG: { '1 serving': 120, '1 cup': 238 },
  },
  {
    name: 'Chickpeas',
    aliases: ['chick peas', 'garbanzos', 'garbanzo beans'],
    usdaId: '16057',
    portionsG: { '1 serving': 120, '1 cup': 164, '1 can': 240 },
  },
  {
    name: 'Lentils',
    aliases: ['puy lentils'],
    usdaId: '16070',
    portionsG: { '1 serving': 150, '1 cup': 198, '1 can': 240 },
  },
  { name: 'Dry lentils', usdaId: '16069', portionsG: { '1 serving': 50, '1 cup': 192 } },
  {
    name: 'Black-eyed peas',
    aliases: ['black eyed beans'],
    usdaId: '16063',
    portionsG: { '1 serving': 130, '1 cup': 171 },
  },
  { name: 'Split peas', usdaId: '16086', portionsG: { '1 serving': 130, '1 cup': 196 } },
  {
    name: 'Mushy peas',
    ingredientsG: { 'Split peas': 75, Water: 25 },
    portionsG: { '1 serving': 120, '1 cup': 220 },
  },
  { name: 'Mung beans', usdaId: '16081', portionsG: { '1 serving': 130, '1 cup': 202 } },
  {
    name: 'Edamame',
    aliases: ['soybeans', 'soya beans'],
    usdaId: '11212',
    portionsG: { '1 serving': 80, '1 cup': 155 },
  },
  { name: 'Natto', usdaId: '16113', portionsG: { '1 pack': 45 } },
];
