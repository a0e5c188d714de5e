import sharp, { type Sharp } from 'sharp';

export function buildImage(width = 64, height = 48): Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'orange' } }).jpeg();
}
