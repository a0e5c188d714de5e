import type { ChatMessage, CoachCard } from '@workout-meal-log/domain/coach';
import { SECONDS_PER_MINUTE } from '@workout-meal-log/domain/dates';
import { round } from 'es-toolkit';

function describeCard(card: CoachCard): string {
  switch (card.kind) {
    case 'plan': {
      const types = card.plannedWorkouts.map(({ type }) => type).sort();
      const sessions = card.plannedWorkouts.map(({ date, title }) => `${date} ${title}`);
      return `${types.join(' ')}; ${sessions.join(', ')}`;
    }
    case 'planUpdate':
      return card.updates
        .map(
          ({ before, descriptions }) => `${before.type} ${before.date} ${descriptions.join(', ')}`,
        )
        .join('; ');
    case 'food': {
      const { date, meal, kcal, items } = card.foodEntry;
      return `${date} ${meal} ${round(kcal)} kcal; ${items.map(({ name }) => name).join(', ')}`;
    }
    case 'workout': {
      const { date, type, durationSec, distanceM, sets } = card.workout;
      const durationMin = round(durationSec / SECONDS_PER_MINUTE);
      return `${date} ${type} ${durationMin} min ${round(distanceM ?? 0)} m ${sets.length} sets`;
    }
    case 'bodyMetric': {
      const { date, weightKg, waistCm, bodyFatPct } = card.bodyMetric;
      return `${date} ${round(weightKg ?? 0, 1)} kg ${round(waistCm ?? 0, 1)} cm ${bodyFatPct ?? 0} %`;
    }
    case 'exercise':
      return card.exerciseId;
    case 'comparison':
      return `${card.comparison.later.type} ${card.comparison.later.date}`;
  }
}

/** Returns one line: the facts of the cards, or the text of a reply that has none. */
export function describeReply({ text, cards }: ChatMessage): string {
  const cardLines = cards.map((card) => `${card.kind} ${describeCard(card)}`);
  return (cardLines.join(' | ') || `text: ${text}`).replace(/\s+/g, ' ');
}
