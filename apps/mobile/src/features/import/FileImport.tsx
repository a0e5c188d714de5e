import type { ExerciseMatches } from '@workout-meal-log/domain/import';
import { type ReactNode, useState } from 'react';

import { useFormatter } from '../../formatting/FormatterContext';
import { formatEntryCount } from './formatEntryCount';
import type { ImportSettings } from './importPlan';
import { ProgressStep } from './ProgressStep';
import type { ParsedFile } from './readImportFile';
import { ResultStep } from './ResultStep';
import { ReviewStep } from './review/ReviewStep';
import { useImportCommit } from './useImportCommit';

interface FileImportProps {
  file: ParsedFile;
  onChooseFile: () => void;
}

/** Takes one file from its preview to its result. A cancelled or failed import keeps the choices. */
export function FileImport({ file, onChooseFile }: FileImportProps): ReactNode {
  const formatter = useFormatter();
  const [settings, setSettings] = useState<ImportSettings>({ mapping: file.mapping, answers: {} });
  const [exerciseMatches, setExerciseMatches] = useState<ExerciseMatches>({});
  const { state, startImport, cancelImport } = useImportCommit();

  switch (state.status) {
    case 'idle':
      return (
        <ReviewStep
          file={file}
          settings={settings}
          exerciseMatches={exerciseMatches}
          commitError={state.error}
          onSettingsChange={setSettings}
          onExerciseMatchesChange={setExerciseMatches}
          onChooseFile={onChooseFile}
          onImport={(plan) => void startImport(plan, exerciseMatches)}
        />
      );
    case 'running':
      return (
        <ProgressStep
          title={`Importing ${formatEntryCount(state.summary, formatter)}`}
          message="Keep the app open. If the import stops early, your log stays as it was."
          jobState={state.jobState}
          onCancel={cancelImport}
        />
      );
    case 'committed':
      return (
        <ResultStep batchId={state.batchId} summary={state.summary} onChooseFile={onChooseFile} />
      );
  }
}
