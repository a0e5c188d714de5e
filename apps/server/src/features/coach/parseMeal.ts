import type { MealTextResponse } from '@workout-meal-log/domain/coach';
import { convertItemToFood } from '@workout-meal-log/domain/nutrition';

import { ApiError } from '../../http/errors';
import type { ServerServices } from '../../services/ServerServices';
import { logFoodTool, openUserLog } from '../logTools';
import { MEAL_PARSER_INSTRUCTIONS } from './prompt';
import { runConversation } from './runConversation';

/** Reads the foods of a meal that the phone could not match. The model sees nothing of the log. */
export async function parseMeal(
  services: ServerServices,
  userId: string,
  text: string,
): Promise<MealTextResponse> {
  const log = await openUserLog(services, userId);
  const result = await runConversation(services, {
    prompt: [
      { role: 'system', text: MEAL_PARSER_INSTRUCTIONS },
      { role: 'user', text },
    ],
    tools: [logFoodTool],
    context: { ...log, hasPhoto: false, proposedPlans: [] },
  });
  // A reply from the tool without a card says that the meal exceeds the energy bound.
  if (result.hasToolReply && result.cards.length === 0)
    throw new ApiError('coachRefused', result.text);

  const items = result.cards.flatMap((card) => (card.kind === 'food' ? card.foodEntry.items : []));
  return { foods: items.map((item) => ({ ...convertItemToFood(item), source: 'text' })) };
}
