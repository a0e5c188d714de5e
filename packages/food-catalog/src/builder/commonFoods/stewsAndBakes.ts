import type { CommonFood } from '../commonFood';

export const STEWS_AND_BAKES: CommonFood[] = [
  {
    name: 'Chili con carne',
    aliases: ['chili', 'beef chili'],
    ingredientsG: { 'Ground beef': 95, 'Kidney beans': 90, 'Canned tomatoes': 140, Onion: 25 },
    portionsG: { '1 bowl': 350, '1 cup': 250 },
  },
  {
    name: 'Vegetarian chili',
    aliases: ['veggie chili', 'bean chili'],
    ingredientsG: { 'Kidney beans': 170, 'Canned tomatoes': 140, Onion: 33, 'Olive oil': 7 },
    portionsG: { '1 bowl': 350, '1 cup': 250 },
  },
  {
    name: 'Stew',
    aliases: ['casserole', 'goulash', 'hotpot', 'hot pot', 'tagine', 'irish stew', 'bourguignon'],
    ingredientsG: { Beef: 100, Potato: 100, Carrot: 50, Onion: 25, Gravy: 110 },
    portionsG: { '1 bowl': 385, '1 cup': 245 },
  },
  {
    name: 'Stroganoff',
    ingredientsG: { Beef: 120, Mushrooms: 60, 'Sour cream': 50, Gravy: 60 },
    portionsG: { '1 serving': 290, '1 cup': 250 },
  },
  {
    name: 'Moussaka',
    ingredientsG: {
      Eggplant: 130,
      'Ground lamb': 80,
      'White sauce': 70,
      'Canned tomatoes': 50,
      'Olive oil': 10,
    },
    portionsG: { '1 serving': 340 },
  },
  {
    name: 'Paella',
    ingredientsG: {
      'White rice': 250,
      Shrimp: 60,
      'Skinless chicken thigh': 55,
      Peas: 25,
      'Olive oil': 13,
    },
    portionsG: { '1 plate': 403, '1 cup': 200 },
  },
  {
    name: 'Jambalaya',
    aliases: ['gumbo', 'arroz con pollo'],
    ingredientsG: {
      'White rice': 190,
      Chicken: 60,
      Kielbasa: 50,
      'Canned tomatoes': 70,
      'Vegetable oil': 6,
    },
    portionsG: { '1 bowl': 376, '1 cup': 220 },
  },
  {
    name: 'Shish kebab',
    aliases: [
      'kabob',
      'souvlaki',
      'shish',
      'kofta',
      'kofte',
      'seekh kebab',
      'shish tawook',
      'suya',
      'kofta kebab',
    ],
    ingredientsG: { 'Skinless chicken thigh': 150, 'Bell pepper': 30, 'Olive oil': 6 },
    portionsG: { '2 skewers': 186 },
  },
  {
    name: 'Stuffed pepper',
    aliases: ['cabbage roll', 'stuffed bell pepper', 'stuffed cabbage', 'stuffed tomato'],
    ingredientsG: { 'Bell pepper': 110, 'Ground beef': 55, 'White rice': 55, 'Tomato sauce': 35 },
    portionsG: { '1 piece': 255 },
  },
  {
    name: 'Stuffed grape leaves',
    aliases: ['dolma', 'dolmades'],
    ingredientsG: { 'White rice': 75, 'Grape leaves': 20, 'Olive oil': 9 },
    portionsG: { '4 pieces': 104 },
  },
  {
    name: 'Spanakopita',
    aliases: ['spinach pie'],
    ingredientsG: { 'Phyllo pastry': 30, 'Cooked spinach': 55, Feta: 28, 'Olive oil': 11 },
    portionsG: { '1 piece': 124, '1 slice': 124 },
  },
  { name: 'Pierogi', aliases: ['perogies'], usdaId: '32025', portionsG: { '5 pieces': 190 } },
  {
    name: 'Ratatouille',
    ingredientsG: { Eggplant: 80, Zucchini: 70, 'Canned tomatoes': 90, 'Olive oil': 10 },
    portionsG: { '1 serving': 250, '1 cup': 220 },
  },
  {
    name: 'Cauliflower cheese',
    aliases: ['green bean casserole'],
    ingredientsG: { Cauliflower: 130, 'White sauce': 60, 'Cheddar cheese': 20 },
    portionsG: { '1 serving': 210 },
  },
  {
    name: 'Poutine',
    aliases: ['cheese fries', 'cheesy chips', 'loaded fries'],
    ingredientsG: { 'French fries': 190, Mozzarella: 60, Gravy: 80 },
    portionsG: { '1 serving': 330 },
  },
  {
    name: 'Mozzarella sticks',
    aliases: ['halloumi fries', 'cheese curds'],
    usdaId: '36012',
    portionsG: { '5 pieces': 155 },
  },
];
