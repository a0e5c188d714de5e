import type { ReactNode } from 'react';

import { usePlayerDispatch } from '../hooks/usePlayerDispatch';
import { NotesField } from './NotesField';

export function WorkoutNotesField({ value }: { value: string }): ReactNode {
  const dispatch = usePlayerDispatch();
  return (
    <NotesField
      label="Workout notes"
      placeholder="How did it feel?"
      value={value}
      onChange={(notes) => dispatch({ type: 'editWorkout', changes: { notes } })}
    />
  );
}
