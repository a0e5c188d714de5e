import type { CommonFood } from '../commonFood';

export const COOKIES: CommonFood[] = [
  {
    name: 'Cookie',
    aliases: ['chocolate chip cookie'],
    usdaId: '18159',
    portionsG: { '1 medium': 30, '1 small': 13, '1 large': 60 },
    hasFlavors: true,
    isStaple: true,
  },
  {
    name: 'Oatmeal cookie',
    aliases: ['oatmeal raisin cookie', 'oat cookie'],
    usdaId: '18178',
    portionsG: { '1 medium': 25 },
  },
  {
    name: 'Sandwich cookie',
    aliases: ['oreo', 'oreo cookie', 'bourbon biscuit', 'custard cream'],
    usdaId: '18166',
    portionsG: { '1 piece': 12 },
  },
  {
    name: 'Biscuit',
    aliases: [
      'digestive',
      'digestive biscuit',
      'rich tea',
      'rich tea biscuit',
      'hobnob',
      'biscoff',
      'biscotti',
    ],
    usdaId: '18155',
    portionsG: { '1 piece': 14 },
    hasFlavors: true,
  },
  {
    name: 'Chocolate biscuit',
    aliases: ['chocolate digestive', 'chocolate hobnob', 'tim tam'],
    usdaId: '18174',
    portionsG: { '1 piece': 17 },
  },
  {
    name: 'Jaffa cake',
    ingredientsG: { 'Sponge cake': 6, Marmalade: 4, 'Dark chocolate': 2.5 },
    portionsG: { '1 piece': 12.5 },
  },
  { name: 'Shortbread', usdaId: '18192', portionsG: { '1 piece': 18, '1 finger': 18 } },
  {
    name: 'Ginger snap',
    aliases: ['gingersnap', 'ginger nut', 'gingerbread'],
    usdaId: '18172',
    portionsG: { '1 piece': 10 },
  },
  { name: 'Graham cracker', usdaId: '18173', portionsG: { '1 sheet': 14 } },
  {
    name: 'Fig bar',
    aliases: ['fig newton', 'fig roll'],
    usdaId: '18170',
    portionsG: { '1 piece': 16 },
  },
  { name: 'Wafer', usdaId: '18209', portionsG: { '1 piece': 10 }, hasFlavors: true },
  { name: 'Macaroon', aliases: ['macaron'], usdaId: '28309', portionsG: { '1 piece': 20 } },
  { name: 'Fortune cookie', usdaId: '18171', portionsG: { '1 piece': 8 } },
  {
    name: 'Rice Krispies treat',
    aliases: ['rice krispie square'],
    usdaId: '19438',
    portionsG: { '1 piece': 22 },
  },
];
