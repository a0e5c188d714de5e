export { PlanUpdateCard } from './PlanUpdateCard';
export { ProposalCard } from './ProposalCard';
export { useAdjustment } from './useAdjustment';
export { useProposal } from './useProposal';
export { WorkoutAdjustment } from './WorkoutAdjustment';
