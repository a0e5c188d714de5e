import { useColors } from '@workout-meal-log/mobile/src/theme/useColors';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import type { Viewport } from './projection';

// The area around the origin that is scaled to the viewport. The demo's routes fill it.
const CENTER_WIDTH = 244;
const CENTER_HEIGHT = 124;

const STREETS = range(-30, 31)
  .map((index) => {
    const offset = index * 29 + (Math.abs(index) % 3) * 5;
    return `M${offset * 1.25} -900V900M-900 ${offset}H900`;
  })
  .join('');
const PARKS =
  'M-40 -66L46 -84L56 -36L-28 -14ZM-8 30L88 6L104 62L12 88ZM-190 -230l96 -26l22 82l-96 26ZM70 190l110 -30l18 68l-110 30Z';
const RIVER =
  'M-700 -40C-420 -60 -300 10 -198 26C-130 40 -96 38 -46 16S40 -25 84 -23S160 -8 192 3S420 70 700 20';
const MAIN_ROADS = 'M-80 -900L-160 900M232 -900L-2 900M-900 100L900 -330M-900 360L900 -110';

/** An invented town, drawn around any route in place of map tiles. */
export function FakeBaseMap({ centerX, centerY, width, height }: Viewport): ReactNode {
  const colors = useColors();
  const scale = Math.min(width / CENTER_WIDTH, height / CENTER_HEIGHT);
  return (
    <G transform={`translate(${centerX} ${centerY}) scale(${scale})`} fill="none">
      <Path d={STREETS} transform="rotate(-15)" stroke={colors.mapRoad} strokeWidth={1.5} />
      <Path d={PARKS} fill={colors.mapPark} />
      <Path d={RIVER} stroke={colors.mapWater} strokeWidth={28} />
      <Path d={MAIN_ROADS} stroke={colors.mapRoad} strokeWidth={5} />
    </G>
  );
}
