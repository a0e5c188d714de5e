import type { CommonFood } from '../commonFood';

export const SPECIALTY_PRODUCE: CommonFood[] = [
  { name: 'Water chestnuts', usdaId: '11590', portionsG: { '1 serving': 60, '1 cup': 140 } },
  { name: 'Beet greens', usdaId: '11087', portionsG: { '1 serving': 70, '1 cup': 144 } },
  {
    name: 'Cucumber salad',
    aliases: ['tomato salad', 'israeli salad', 'kachumber', 'fattoush', 'shirazi salad'],
    ingredientsG: { Cucumber: 80, Tomato: 60, Onion: 15, 'Olive oil': 5 },
    portionsG: { '1 serving': 160 },
  },
];
