import type { CommonFood } from '../commonFood';

export const BERRIES_AND_DRIED_FRUIT: CommonFood[] = [
  {
    name: 'Strawberries',
    usdaId: '09316',
    portionsG: { '1 cup': 152, '1 strawberry': 12, '1 handful': 80, '1 pack': 300 },
    isStaple: true,
  },
  {
    name: 'Blueberries',
    usdaId: '09050',
    portionsG: {
      '1 serving': 75,
      '1 cup': 148,
      '1 blueberry': 1.4,
      '1 handful': 50,
      '1 pack': 150,
    },
    isStaple: true,
  },
  {
    name: 'Raspberries',
    usdaId: '09302',
    portionsG: { '1 serving': 62, '1 cup': 123, '1 raspberry': 3, '1 handful': 50, '1 pack': 150 },
  },
  {
    name: 'Blackberries',
    usdaId: '09042',
    portionsG: { '1 serving': 72, '1 cup': 144, '1 blackberry': 5, '1 handful': 50 },
  },
  {
    name: 'Mixed berries',
    aliases: ['berries', 'forest fruits', 'summer fruits'],
    ingredientsG: { Strawberries: 30, Blueberries: 40, Raspberries: 15, Blackberries: 15 },
    portionsG: { '1 serving': 75, '1 cup': 145, '1 berry': 3, '1 handful': 50 },
  },
  {
    name: 'Cherries',
    usdaId: '09070',
    portionsG: { '1 cup': 138, '1 cherry': 8, '1 handful': 70 },
  },
  {
    name: 'Fresh cranberries',
    aliases: ['raw cranberries'],
    usdaId: '09078',
    portionsG: { '1 cup': 100 },
  },
  {
    name: 'Dried cranberries',
    aliases: ['cranberries', 'craisins'],
    usdaId: '09079',
    portionsG: { '1 serving': 20, '1 cup': 160 },
  },
  {
    name: 'Raisins',
    aliases: ['sultanas', 'currants', 'golden raisins'],
    usdaId: '09298',
    portionsG: { '1 serving': 30, '1 cup': 145, '1 box': 43, '1 raisin': 0.5 },
  },
  { name: 'Dates', usdaId: '09087', portionsG: { '3 dates': 24, '1 cup': 147 } },
  { name: 'Medjool date', usdaId: '09421', portionsG: { '1 date': 24 } },
  {
    name: 'Prunes',
    aliases: ['dried plums'],
    usdaId: '09291',
    portionsG: { '4 prunes': 38, '1 cup': 174 },
  },
  { name: 'Dried apricots', usdaId: '09032', portionsG: { '5 apricots': 35, '1 cup': 130 } },
  { name: 'Dried figs', usdaId: '09094', portionsG: { '3 figs': 36, '1 cup': 149 } },
  {
    name: 'Dried mango',
    usdaId: '09178',
    portionsG: { '1 serving': 40, '1 piece': 8, '1 slice': 8 },
  },
  {
    name: 'Dried fruit',
    ingredientsG: { Raisins: 20, 'Dried apricots': 10, 'Dried cranberries': 10 },
    portionsG: { '1 serving': 40, '1 cup': 150 },
  },
  {
    name: 'Blackcurrants',
    aliases: ['black currants', 'redcurrants', 'red currants'],
    usdaId: '09083',
    portionsG: { '1 cup': 112 },
  },
  { name: 'Goji berries', usdaId: '09110', portionsG: { '1 serving': 15, '1 cup': 90 } },
];
