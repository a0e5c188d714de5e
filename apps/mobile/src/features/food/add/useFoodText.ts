import { useMemo, useState } from 'react';

import {
  type Interpretation,
  interpretFoodText,
  searchAllFoods,
} from '../search/interpretFoodText';
import { useFoodSources } from '../search/useFoodSources';
import { type AiParser, useAiParser } from '../sentence/useAiParser';
import { type Estimate, useEstimate } from '../sentence/useEstimate';

export interface FoodText {
  text: string;
  setText: (text: string) => void;
  interpretation: Interpretation;
  /** Set while the text is a sentence. */
  estimate: Estimate | null;
  aiParser: AiParser;
  /** Treats the text as a search until it changes. */
  forceSearch: () => void;
}

export function useFoodText(): FoodText {
  const sources = useFoodSources();
  const [{ text, isSearchForced }, setInput] = useState({ text: '', isSearchForced: false });
  const interpretation = useMemo<Interpretation>(
    () =>
      isSearchForced
        ? { kind: 'search', results: searchAllFoods(sources, text) }
        : interpretFoodText(sources, text),
    [sources, text, isSearchForced],
  );
  const localSentence = interpretation.kind === 'sentence' ? interpretation.sentence : null;
  const aiParser = useAiParser(text.trim(), localSentence);
  const sentence = aiParser.sentence ?? localSentence;
  const estimate = useEstimate(text, sentence);

  function forceSearch(): void {
    aiParser.cancelParsing();
    setInput({ text, isSearchForced: true });
  }

  return {
    text,
    interpretation: sentence ? { kind: 'sentence', sentence } : interpretation,
    estimate,
    aiParser,
    setText: (typedText) => setInput({ text: typedText, isSearchForced: false }),
    forceSearch,
  };
}
