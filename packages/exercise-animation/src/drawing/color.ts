/** Each channel is between 0 and 1. */
export interface Color {
  red: number;
  green: number;
  blue: number;
  alpha: number;
}

const SHADE: Color = { red: 0.08, green: 0.09, blue: 0.14, alpha: 1 };
const WHITE: Color = { red: 1, green: 1, blue: 1, alpha: 1 };

/** `hex` has the form #RRGGBB. */
export function parseColor(hex: string, alpha = 1): Color {
  const parseChannel = (index: number): number => parseInt(hex.slice(index, index + 2), 16) / 255;
  return { red: parseChannel(1), green: parseChannel(3), blue: parseChannel(5), alpha };
}

function tintColor(color: Color, tint: Color, fraction: number): Color {
  if (fraction === 0) return color;
  return {
    red: color.red + (tint.red - color.red) * fraction,
    green: color.green + (tint.green - color.green) * fraction,
    blue: color.blue + (tint.blue - color.blue) * fraction,
    alpha: color.alpha,
  };
}

export function darkenColor(color: Color, fraction: number): Color {
  return tintColor(color, SHADE, fraction);
}

export function lightenColor(color: Color, fraction: number): Color {
  return tintColor(color, WHITE, fraction);
}

export function scaleAlpha({ red, green, blue, alpha }: Color, factor: number): Color {
  return { red, green, blue, alpha: alpha * factor };
}
