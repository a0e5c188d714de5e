import type { ReactNode } from 'react';

import type { JobState } from '../../account/useCancellableJob';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/progress/ProgressBar';
import { ModalSheet } from '../../components/sheet/ModalSheet';
import { SheetMessage } from '../../components/sheet/Sheet';
import type { StoredChange } from '../../database/changeLog';
import type { UndoPlan } from '../../database/undoPlan';
import { formatProgress } from '../../formatting/formatProgress';
import { describeChange } from './descriptions/describeChange';
import type { DescriptionContext } from './descriptions/RowDescription';
import { useDescriptionContext } from './useDescriptionContext';

const MAX_NAMED_ENTRY_COUNT = 3;

/** An import repeats a name many times, so the date tells the entries apart. */
function formatEntryName(change: StoredChange, context: DescriptionContext): string {
  const { name } = describeChange(change, context);
  const row = change.after ?? change.before;
  return row && 'date' in row ? `${name} (${context.formatRelativeDate(row.date)})` : name;
}

function formatEntryNames(changes: StoredChange[], context: DescriptionContext): string {
  const names = changes
    .slice(0, MAX_NAMED_ENTRY_COUNT)
    .map((change) => formatEntryName(change, context))
    .join(', ');
  const unnamedCount = changes.length - MAX_NAMED_ENTRY_COUNT;
  return unnamedCount > 0 ? `${names} and ${context.formatNumber(unnamedCount)} more` : names;
}

interface UndoSheetProps {
  jobState: JobState | null;
  blockedPlan: UndoPlan | null;
  onCancelJob: () => void;
  onUndoRest: () => void;
  onKeepAll: () => void;
}

/**
 * Shows the progress of a long undo or redo, or explains a blocked undo. Both share one sheet,
 * because iOS cannot present a Modal while another is being dismissed.
 */
export function UndoSheet({ jobState, blockedPlan, ...actions }: UndoSheetProps): ReactNode {
  const context = useDescriptionContext();

  if (jobState && jobState.progress !== null) {
    return (
      <ModalSheet
        title="Updating your log"
        onClose={actions.onCancelJob}
        footer={
          <Button
            variant="secondary"
            label="Cancel"
            isBusy={jobState.isCancelling}
            onPress={actions.onCancelJob}
          />
        }
      >
        <SheetMessage>{formatProgress(jobState.progress, context)} done</SheetMessage>
        <ProgressBar progress={jobState.progress} color="actionPrimary" />
      </ModalSheet>
    );
  }

  if (!blockedPlan) return null;
  return (
    <ModalSheet
      title="Changed again since"
      onClose={actions.onKeepAll}
      footer={
        <>
          {blockedPlan.undoableChanges.length > 0 && (
            <Button label="Undo the rest" onPress={actions.onUndoRest} />
          )}
          <Button variant="secondary" label="Keep everything" onPress={actions.onKeepAll} />
        </>
      }
    >
      <SheetMessage>
        This can’t be undone for {formatEntryNames(blockedPlan.blockedChanges, context)}, because a
        later change would be lost. Undo that change first.
      </SheetMessage>
    </ModalSheet>
  );
}
