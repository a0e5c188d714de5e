import { useQuery } from '@tanstack/react-query';
import { mealTextResponseSchema } from '@workout-meal-log/domain/coach';
import { getTotalWeightG, type PortionedFood } from '@workout-meal-log/domain/nutrition';
import { useEffect, useState } from 'react';

import { useAccount } from '../../../account/AccountContext';
import { getErrorCode } from '../../../api/createApiClient';
import { useIsOnline } from '../../../services/useIsOnline';
import type { Sentence } from '../search/interpretFoodText';

const TYPING_PAUSE_MS = 1500;
const WEIGHT_TOLERANCE_G = 1;

export interface AiParser {
  status: 'idle' | 'offline' | 'loading' | 'answered' | 'limitReached' | 'failed';
  /** Set when the server read more of the text than the phone did. */
  sentence: Sentence | null;
  requestParsing: () => void;
  /** Ignores the answer for the current text, which the user is resolving manually. */
  cancelParsing: () => void;
}

/** An answer that neither adds a food nor names an unmatched word has dropped those words. */
function coversUnmatchedWords(foods: PortionedFood[], localSentence: Sentence | null): boolean {
  if (!localSentence) return foods.length > 0;
  const names = foods.map(({ description }) => description.toLowerCase()).join(' ');
  return (
    foods.length > localSentence.foods.length ||
    localSentence.unmatchedWords.every((word) => names.includes(word.toLowerCase()))
  );
}

function isSameAmountOfFood(first: PortionedFood, second: PortionedFood): boolean {
  const differenceG = (getTotalWeightG(first) ?? 0) - (getTotalWeightG(second) ?? 0);
  return first.description === second.description && Math.abs(differenceG) < WEIGHT_TOLERANCE_G;
}

/** Where both agree, the phone's food is kept, with its portions and the user's correction. */
function mergeAnswer(answeredFoods: PortionedFood[], localSentence: Sentence | null): Sentence {
  const localFoods = localSentence?.foods ?? [];
  const foods = answeredFoods.map(
    (food) => localFoods.find((localFood) => isSameAmountOfFood(localFood, food)) ?? food,
  );
  return { foods, unmatchedWords: [] };
}

/** Sends `text` to the server's parser on request, or once typing pauses with words unmatched. */
export function useAiParser(text: string, localSentence: Sentence | null): AiParser {
  const { api } = useAccount();
  const isOnline = useIsOnline();
  const [requestedText, setRequestedText] = useState<string | null>(null);
  const [cancelledText, setCancelledText] = useState<string | null>(null);
  const hasUnmatchedWords = localSentence !== null && localSentence.unmatchedWords.length > 0;
  const isRequested = text === requestedText && text !== cancelledText;

  useEffect(() => {
    if (!hasUnmatchedWords) return;
    const timer = setTimeout(() => setRequestedText(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text, hasUnmatchedWords]);

  const { data, error } = useQuery({
    queryKey: ['mealText', text],
    queryFn: () => api.request('POST /api/coach/meal-text', mealTextResponseSchema, { text }),
    enabled: isRequested && isOnline,
    staleTime: Infinity,
    retry: false,
  });

  function getStatus(): AiParser['status'] {
    if (!isOnline) return 'offline';
    if (!isRequested) return 'idle';
    if (error) return getErrorCode(error) === 'dailyLimitReached' ? 'limitReached' : 'failed';
    return data ? 'answered' : 'loading';
  }

  const isAnswerUsable = isRequested && data && coversUnmatchedWords(data.foods, localSentence);
  return {
    status: getStatus(),
    sentence: isAnswerUsable ? mergeAnswer(data.foods, localSentence) : null,
    requestParsing() {
      setCancelledText(null);
      setRequestedText(text);
    },
    cancelParsing: () => setCancelledText(text),
  };
}
