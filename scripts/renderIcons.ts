import { COLORS_BY_SCHEME } from '@workout-meal-log/mobile/src/theme/colors';
import { LOGO } from '@workout-meal-log/mobile/src/theme/logo';
import sharp from 'sharp';

const ICON_SIZE_PX = 1024;
const colors = COLORS_BY_SCHEME.dark;

async function renderIcon(fileName: string, logoSizePx: number, background: string): Promise<void> {
  const arcs = LOGO.arcs.map(({ path, color }) => `<path d="${path}" stroke="${colors[color]}"/>`);
  const logoSvg = `<svg width="${logoSizePx}" height="${logoSizePx}" viewBox="${LOGO.viewBox}"
    fill="none" stroke-linecap="round" stroke-width="${LOGO.strokeWidth}">${arcs.join('')}</svg>`;

  await sharp({ create: { width: ICON_SIZE_PX, height: ICON_SIZE_PX, channels: 4, background } })
    .composite([{ input: Buffer.from(logoSvg) }])
    .toFile(`apps/mobile/assets/${fileName}`);
}

await renderIcon('icon.png', 660, colors.background);
// Android masks an adaptive icon to its central 61%.
await renderIcon('adaptive-icon.png', 470, 'transparent');
