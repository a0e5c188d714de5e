import { answerQuestion, type ExerciseMatches } from '@workout-meal-log/domain/import';
import { type ReactNode, useState } from 'react';

import { FailureCard } from '../../../components/FailureCard';
import type { ImportPlan, ImportSettings } from '../importPlan';
import { ImportStep } from '../ImportStep';
import type { ParsedFile } from '../readImportFile';
import { FileCard } from './FileCard';
import { ImportActions } from './ImportActions';
import { MappingSection } from './MappingSection';
import { PlanPreview } from './PlanPreview';
import { QuestionCard } from './QuestionCard';
import { useImportPlan } from './useImportPlan';

interface ReviewStepProps {
  file: ParsedFile;
  settings: ImportSettings;
  exerciseMatches: ExerciseMatches;
  commitError: string | null;
  onSettingsChange: (settings: ImportSettings) => void;
  onExerciseMatchesChange: (matches: ExerciseMatches) => void;
  onChooseFile: () => void;
  onImport: (plan: ImportPlan) => void;
}

export function ReviewStep({
  file,
  settings,
  onSettingsChange,
  ...props
}: ReviewStepProps): ReactNode {
  const { mapping, answers } = settings;
  const [isMappingShown, setIsMappingShown] = useState(file.formatName === null);
  const { data, isError, isFetching, refetch } = useImportPlan(file, settings);
  const plan = isError ? undefined : data;

  return (
    <ImportStep
      footer={
        <ImportActions
          plan={plan}
          isPlanning={isFetching}
          commitError={props.commitError}
          onChooseFile={props.onChooseFile}
          onImport={props.onImport}
        />
      }
    >
      <FileCard
        file={file}
        isMappingShown={isMappingShown}
        onToggleMapping={() => setIsMappingShown(!isMappingShown)}
        onChooseFile={props.onChooseFile}
      />
      {mapping && isMappingShown && (
        <MappingSection
          columns={file.columns}
          mapping={mapping}
          onChange={(nextMapping) => onSettingsChange({ mapping: nextMapping, answers })}
        />
      )}
      {plan?.questions.map((question) => (
        <QuestionCard
          key={question.id}
          question={question}
          answer={answers[question.id]}
          onAnswer={(value) =>
            onSettingsChange({ mapping, answers: answerQuestion(answers, question.id, value) })
          }
        />
      ))}
      {isError ? (
        <FailureCard
          title="The preview could not be made"
          message="Check that your phone has free storage."
          onRetry={refetch}
        />
      ) : (
        <PlanPreview
          plan={plan}
          exerciseMatches={props.exerciseMatches}
          onExerciseMatchesChange={props.onExerciseMatchesChange}
        />
      )}
    </ImportStep>
  );
}
