import { getIdleSec, isEnduranceType, type PlayerState } from '@workout-meal-log/domain/player';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';

import { SheetMessage } from '../../../components/sheet/Sheet';
import { Column } from '../../../components/Stack';
import { useFormatter } from '../../../formatting/FormatterContext';
import { useNowMs } from '../../../services/useNowMs';

interface FinishMessageProps {
  state: PlayerState;
  skippedCount: number;
}

/** Says how the logged workout will differ from the clock and the plan, if it does. */
export function FinishMessage({ state, skippedCount }: FinishMessageProps): ReactNode {
  const { formatCount, formatDuration } = useFormatter();
  const idleSec = getIdleSec(state, useNowMs());
  const setNoun = isEnduranceType(state.type) ? 'step' : 'set';
  const sentences = compact([
    skippedCount > 0 &&
      `${formatCount(skippedCount, `remaining ${setNoun}`)} will be marked as skipped.`,
    idleSec > 0 && `The ${formatDuration(idleSec)} since your last set won’t be counted.`,
  ]);
  return (
    sentences.length > 0 && (
      <Column gap="sm">
        {sentences.map((sentence) => (
          <SheetMessage key={sentence}>{sentence}</SheetMessage>
        ))}
      </Column>
    )
  );
}
