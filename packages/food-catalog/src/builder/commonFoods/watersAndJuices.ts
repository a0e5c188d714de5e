import type { CommonFood } from '../commonFood';

export const WATERS_AND_JUICES: CommonFood[] = [
  {
    name: 'Water',
    aliases: ['tap water', 'mineral water', 'still water', 'ice'],
    usdaId: '14411',
    portionsG: { '1 glass': 250, '1 bottle': 500 },
    hasFlavors: true,
    isStaple: true,
  },
  {
    name: 'Sparkling water',
    aliases: ['soda water', 'club soda', 'seltzer', 'fizzy water', 'la croix'],
    usdaId: '14121',
    portionsG: { '1 can': 355, '1 bottle': 500 },
    hasFlavors: true,
  },
  {
    name: 'Orange juice',
    aliases: ['oj', 'juice', 'fruit juice'],
    usdaId: '09209',
    portionsG: { '1 glass': 248, '1 cup': 249, '1 box': 200 },
    isStaple: true,
  },
  {
    name: 'Apple juice',
    usdaId: '09016',
    portionsG: { '1 glass': 248, '1 cup': 248, '1 box': 200 },
  },
  { name: 'Cranberry juice', usdaId: '14242', portionsG: { '1 glass': 253 } },
  { name: 'Grape juice', usdaId: '09135', portionsG: { '1 glass': 253 } },
  { name: 'Grapefruit juice', usdaId: '09404', portionsG: { '1 glass': 247 } },
  { name: 'Pineapple juice', usdaId: '09273', portionsG: { '1 glass': 250 } },
  { name: 'Pomegranate juice', usdaId: '09442', portionsG: { '1 glass': 249 } },
  {
    name: 'Mango juice',
    aliases: ['mango nectar'],
    usdaId: '09436',
    portionsG: { '1 glass': 251 },
  },
  {
    name: 'Tomato juice',
    aliases: ['vegetable juice', 'v8', 'celery juice'],
    usdaId: '11578',
    portionsG: { '1 glass': 243 },
  },
  {
    name: 'Carrot juice',
    aliases: ['beet juice', 'beetroot juice'],
    usdaId: '11655',
    portionsG: { '1 glass': 236 },
  },
  { name: 'Green juice', usdaId: '31032', portionsG: { '1 glass': 250 } },
  { name: 'Coconut water', usdaId: '14090', portionsG: { '1 glass': 245, '1 bottle': 330 } },
];
