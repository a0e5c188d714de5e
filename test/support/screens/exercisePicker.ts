import { fillField, toggleCheckbox } from './interactions';

/** Searches the open exercise picker for `name`, and checks that exercise. */
export async function selectExercise(name: string): Promise<void> {
  await fillField('Search exercises', name);
  await toggleCheckbox(name);
}
