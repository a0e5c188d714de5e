/** The fields are those of Garmin's Training API, version 2. */
export interface GarminStep {
  type: 'WorkoutStep';
  /** Counts from 1, and continues through the steps of a repeat. */
  stepOrder: number;
  description: string;
  intensity: 'WARMUP' | 'ACTIVE' | 'REST' | 'COOLDOWN';
  durationType: 'TIME' | 'FIXED_REST' | 'DISTANCE' | 'REPS' | 'OPEN';
  durationValue: number | null;
  durationValueType?: 'METER';
  targetType: 'OPEN' | 'PACE' | 'SPEED';
  /** Metres per second, also for `PACE`. */
  targetValueLow?: number;
  targetValueHigh?: number;
  exerciseCategory?: string;
  exerciseName?: string;
  /** Kilograms, whatever `weightDisplayUnit` is. */
  weightValue?: number;
  weightDisplayUnit?: 'KILOGRAM' | 'POUND';
}

export interface GarminRepeat {
  type: 'WorkoutRepeatStep';
  stepOrder: number;
  repeatType: 'REPEAT_UNTIL_STEPS_CMPLT';
  repeatValue: number;
  skipLastRestStep: boolean;
  steps: GarminStep[];
}

export type GarminSport = 'RUNNING' | 'CYCLING' | 'STRENGTH_TRAINING' | 'YOGA' | 'GENERIC';

export interface GarminWorkout {
  workoutName: string;
  description: string;
  sport: GarminSport;
  workoutProvider: string;
  workoutSourceId: string;
  isSessionTransitionEnabled: false;
  segments: [{ segmentOrder: 1; sport: GarminSport; steps: (GarminStep | GarminRepeat)[] }];
}
