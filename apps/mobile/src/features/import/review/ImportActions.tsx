import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { ErrorMessage } from '../../../components/ErrorMessage';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../formatting/FormatterContext';
import { formatEntryCount } from '../formatEntryCount';
import { hasOpenQuestion, type ImportPlan } from '../importPlan';

function findMissingInput(plan: ImportPlan): string | null {
  if (plan.mappingError !== null) return plan.mappingError;
  return hasOpenQuestion(plan) ? 'Answer each question above to continue.' : null;
}

interface ImportActionsProps {
  plan: ImportPlan | undefined;
  /** While this is set, `plan` is missing or belongs to earlier settings. */
  isPlanning: boolean;
  commitError: string | null;
  onChooseFile: () => void;
  onImport: (plan: ImportPlan) => void;
}

export function ImportActions({
  plan,
  isPlanning,
  commitError,
  ...actions
}: ImportActionsProps): ReactNode {
  const formatter = useFormatter();
  if (!plan) return null;

  const missingInput = findMissingInput(plan);
  if (missingInput === null && plan.drafts.length === 0) {
    return (
      <Button label="Choose another file" isBusy={isPlanning} onPress={actions.onChooseFile} />
    );
  }
  return (
    <>
      {commitError === null ? (
        <Text variant="footnote" color="textSecondary" align="center">
          {missingInput ?? 'You can undo the whole import in one step.'}
        </Text>
      ) : (
        <ErrorMessage message={commitError} />
      )}
      <Button
        label={
          missingInput === null ? `Import ${formatEntryCount(plan.summary, formatter)}` : 'Import'
        }
        isDisabled={missingInput !== null}
        isBusy={isPlanning}
        onPress={() => actions.onImport(plan)}
      />
    </>
  );
}
