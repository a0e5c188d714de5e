import type { Muscle } from '@workout-meal-log/domain/exercises';

import type { Segment } from '../anatomy/Body';
import { DEFINITION_LINES } from '../anatomy/definitionLines';
import { MUSCLE_PATCHES } from '../anatomy/muscles/musclePatches';
import type { Loft } from '../contour/loft';
import { BOTH_SIDES, createPatch, createTaperedLine } from '../contour/patches';
import { type Color, darkenColor } from '../drawing/color';
import { createSolidPaint, createVolumePaint } from '../drawing/paints';
import type { Path } from '../drawing/path';
import type { Shape } from '../drawing/Shape';
import type { Volume } from '../drawing/volume';
import type { FigureContext } from './FigureContext';

/** These work as a whole, even in an exercise of one side. */
const MIDLINE_MUSCLES: Muscle[] = ['abs', 'lowerBack'];

interface SegmentSurface {
  segment: Segment;
  loft: Loft;
  silhouette: Path;
  volume: Volume;
  darkness: number;
}

/** Returns the muscle highlights and definition lines of one segment. */
export function buildMuscles(context: FigureContext, surface: SegmentSurface): Shape[] {
  const { body, palette } = context;
  const { segment, loft, silhouette, volume, darkness } = surface;
  const angleSigns = segment === 'torso' ? BOTH_SIDES : [1];

  function buildHighlight(muscles: readonly Muscle[], color: Color): Shape {
    const path: Path = [];
    for (const muscle of muscles) {
      const patches = MUSCLE_PATCHES[muscle][segment];
      if (!patches) continue;
      const isOneSided = segment === 'torso' && !MIDLINE_MUSCLES.includes(muscle);
      const highlightSigns = isOneSided ? context.workingSides : angleSigns;
      for (const patch of patches) {
        for (const angleSign of highlightSigns) path.push(...createPatch(loft, patch, angleSign));
      }
    }
    return {
      path,
      clip: silhouette,
      paint: createVolumePaint(darkenColor(color, darkness), volume),
    };
  }

  const lines: Path = [];
  for (const arc of DEFINITION_LINES[segment]) {
    for (const angleSign of angleSigns) {
      lines.push(...createTaperedLine(loft, arc, angleSign, body.definitionLineWidth));
    }
  }
  return [
    buildHighlight(context.secondaryMuscles, palette.secondaryMuscle),
    buildHighlight(context.primaryMuscles, palette.primaryMuscle),
    { path: lines, paint: createSolidPaint(palette.definition) },
  ];
}
