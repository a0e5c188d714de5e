import type { Vector } from '../math/vector';

/** An elliptical cross-section: its distance along the bone and its extents from the bone. */
export interface Section {
  distance: number;
  front: number;
  back: number;
  lateral: number;
  medial: number;
}

/** A point on a segment's surface. Angle 0 is anterior, 90 lateral and 180 posterior. */
export interface SurfacePoint {
  distance: number;
  angleDeg: number;
}

export type SurfaceCurve = SurfacePoint[];

/** A quadratic curve on a segment's surface. */
export interface SurfaceArc {
  start: SurfacePoint;
  control: SurfacePoint;
  end: SurfacePoint;
}

/** The region between two hems, each of which circles the segment from 0 to 360 degrees. */
export interface Band {
  startHem: SurfaceCurve;
  endHem: SurfaceCurve;
}

export interface Sphere extends Vector {
  radius: number;
}

export type Segment = 'torso' | 'upperArm' | 'forearm' | 'thigh' | 'shin';
export type Profiles = Record<Segment | 'head', Section[]>;

/** Closed curves, each narrower than 180 degrees. Torso patches are drawn on both sides. */
export type SegmentPatches = Partial<Record<Segment, SurfaceCurve[]>>;

export interface Outfit {
  top: Band;
  straps: SurfaceCurve[];
  /** Limb segments whose base colour is that of the shorts or leggings. */
  clothedSegments: Segment[];
  /** Regions of bare skin on the torso and on clothed segments. */
  skinBands: Partial<Record<Segment, Band>>;
}

export interface Hair {
  hairline: SurfaceCurve;
  /** The hair is the convex hull of these spheres, in head space. */
  spheres: Sphere[];
  hasPonytail: boolean;
}

/** Both bodies share their bone lengths, so one pose serves both. */
export interface Body {
  /** The distances from the midline to the shoulder and hip joints. */
  shoulderOffset: number;
  hipOffset: number;
  /** The distances from the neck's axis to the root of the nose and to an ear. */
  noseOffset: number;
  earOffset: number;
  /** The relative size of the hands and feet. */
  extremityScale: number;
  definitionLineWidth: number;
  profiles: Profiles;
  outfit: Outfit;
  hair: Hair;
}
