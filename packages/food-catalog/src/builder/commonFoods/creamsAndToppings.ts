import type { CommonFood } from '../commonFood';

export const CREAMS_AND_TOPPINGS: CommonFood[] = [
  {
    name: 'Heavy cream',
    aliases: ['double cream', 'whipping cream'],
    usdaId: '01053',
    portionsG: { '2 tbsp': 30, '1 splash': 15 },
  },
  {
    name: 'Cream',
    aliases: ['single cream', 'light cream'],
    usdaId: '01050',
    portionsG: { '2 tbsp': 30, '1 splash': 20 },
  },
  { name: 'Half and half', aliases: ['half n half'], usdaId: '01049', portionsG: { '2 tbsp': 30 } },
  {
    name: 'Coffee creamer',
    aliases: ['creamer'],
    usdaId: '01067',
    portionsG: { '2 tbsp': 30 },
    hasFlavors: true,
  },
  {
    name: 'Whipped cream',
    aliases: ['squirty cream', 'whip'],
    usdaId: '01054',
    portionsG: { '1 serving': 15, '1 cup': 60 },
  },
  {
    name: 'Sour cream',
    aliases: ['soured cream', 'creme fraiche', 'crema'],
    usdaId: '01056',
    portionsG: { '2 tbsp': 24 },
  },
  {
    name: 'Clotted cream',
    ingredientsG: { 'Heavy cream': 12, Butter: 18 },
    portionsG: { '2 tbsp': 30 },
  },
  { name: 'Condensed milk', usdaId: '01095', portionsG: { '1 tbsp': 19 } },
  { name: 'Evaporated milk', usdaId: '01096', portionsG: { '2 tbsp': 32 } },
  {
    name: 'Canned coconut milk',
    aliases: ['coconut milk', 'coconut cream'],
    usdaId: '12118',
    portionsG: { '1 serving': 80, '1 cup': 226, '1 can': 400 },
  },
  {
    name: 'Chocolate syrup',
    aliases: ['chocolate sauce', 'hot fudge'],
    usdaId: '14181',
    portionsG: { '2 tbsp': 39 },
  },
  {
    name: 'Caramel sauce',
    aliases: ['caramel', 'toffee sauce', 'dulce de leche', 'salted caramel'],
    usdaId: '19364',
    portionsG: { '1 tbsp': 20 },
  },
  {
    name: 'Cocoa powder',
    aliases: ['cacao', 'cacao powder'],
    usdaId: '19165',
    portionsG: { '1 tbsp': 5.4 },
  },
  { name: 'Frosting', aliases: ['icing'], usdaId: '19230', portionsG: { '1 tbsp': 17 } },
];
