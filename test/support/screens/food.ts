import { fillField, pressButton } from './interactions';

/** Starts at Today. Counts as two actions: opening Add food, and typing. */
export async function typeFoodText(text: string): Promise<void> {
  await pressButton('Add meal');
  await fillField('Search or describe', text);
}
