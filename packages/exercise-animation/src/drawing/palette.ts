import { type Color, parseColor } from './color';

/** The app's `figure*` colour tokens, as #RRGGBB. */
interface FigureTokens {
  figureClothing: string;
  figurePrimaryMuscle: string;
  figureSecondaryMuscle: string;
  figureMat: string;
  figureMatEdge: string;
}

export type Material = 'frame' | 'steel' | 'weight' | 'pad' | 'mat' | 'matEdge';
type FigureColorName =
  | 'skin'
  | 'skinCrease'
  | 'hair'
  | 'top'
  | 'bottoms'
  | 'sole'
  | 'outline'
  | 'definition'
  | 'primaryMuscle'
  | 'secondaryMuscle';

export type Palette = Record<Material | FigureColorName | 'shadow' | 'floor', Color>;

const SHARED_COLORS = {
  skin: parseColor('#E8BC9E'),
  skinCrease: parseColor('#A67A64'),
  outline: parseColor('#2A1518', 0.4),
  definition: parseColor('#2A1518', 0.22),
  weight: parseColor('#4B505E'),
};

const COLORS_BY_SCHEME = {
  dark: {
    shadow: parseColor('#000000', 0.6),
    floor: parseColor('#FFFFFF', 0.09),
    bottoms: parseColor('#4B5572'),
    hair: parseColor('#5E4438'),
    sole: parseColor('#D9DDE5'),
    steel: parseColor('#A9B0BE'),
    frame: parseColor('#555B69'),
    pad: parseColor('#3F4450'),
  },
  light: {
    shadow: parseColor('#1B2340', 0.3),
    floor: parseColor('#1B2340', 0.08),
    bottoms: parseColor('#363E57'),
    hair: parseColor('#432F28'),
    sole: parseColor('#C3C9D4'),
    steel: parseColor('#8B93A3'),
    frame: parseColor('#BCC2CE'),
    pad: parseColor('#565C6B'),
  },
};

export function createPalette(tokens: FigureTokens, scheme: 'dark' | 'light'): Palette {
  return {
    ...SHARED_COLORS,
    ...COLORS_BY_SCHEME[scheme],
    top: parseColor(tokens.figureClothing),
    primaryMuscle: parseColor(tokens.figurePrimaryMuscle),
    secondaryMuscle: parseColor(tokens.figureSecondaryMuscle, 0.72),
    mat: parseColor(tokens.figureMat),
    matEdge: parseColor(tokens.figureMatEdge),
  };
}
