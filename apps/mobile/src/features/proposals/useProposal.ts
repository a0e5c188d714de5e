import { type CoachCard, draftCardChanges } from '@workout-meal-log/domain/coach';

import { useAccount } from '../../account/AccountContext';
import { useCommit, useLogAction } from '../../account/useCommit';
import { useLogQuery } from '../../account/useLogQuery';
import { readBatchChanges } from '../../database/changeLog';
import { undoChanges } from '../../database/undoChanges';
import { draftNewWorkout } from '../../database/workoutDrafts';
import { type ProposalState, readProposalState } from './proposalState';

interface AcceptOptions {
  /** The card with the user's corrections. */
  editedCard?: CoachCard;
  /** The toast text, for a screen that closes. */
  confirmation?: string;
}

interface Proposal {
  status: ProposalState['status'];
  /** Returns `false` when the write failed. Writes nothing unless the card is still proposed. */
  acceptCard: (options?: AcceptOptions) => boolean;
  undoCard: () => void;
  commitError: string | null;
}

export function useProposal(card: CoachCard): Proposal {
  const { log } = useAccount();
  const { commit, commitError } = useCommit();
  const runLogAction = useLogAction();
  const state = useLogQuery({
    key: ['proposalState', card.id],
    dependsOn: ['changes'],
    read: (database) => readProposalState(database, card),
  });

  function acceptCard({ editedCard = card, confirmation }: AcceptOptions = {}): boolean {
    if (readProposalState(log.database, card).status !== 'proposed') return true;
    const drafts =
      editedCard.kind === 'workout'
        ? draftNewWorkout(log.database, editedCard.workout)
        : draftCardChanges(editedCard);
    return commit(drafts, { actor: 'coach', confirmation });
  }

  function undoCard(): void {
    if (state.status !== 'accepted') return;
    runLogAction(() => {
      const { blockedChanges } = undoChanges(log, readBatchChanges(log.database, state.batchId));
      if (blockedChanges.length === 0) return null;
      return {
        message: 'This changed after you accepted it. See the activity log.',
        isError: true,
      };
    });
  }

  return { status: state.status, acceptCard, undoCard, commitError };
}
