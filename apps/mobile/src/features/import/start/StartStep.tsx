import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { ErrorMessage } from '../../../components/ErrorMessage';
import { ScreenIntro } from '../../../components/screen/ScreenIntro';
import { SectionHeader } from '../../../components/SectionHeader';
import { ImportStep } from '../ImportStep';
import { ExportGuideCard } from './ExportGuideCard';
import { EXPORT_GUIDE_GROUPS } from './exportGuides';
import { RecentImports } from './RecentImports';

interface StartStepProps {
  fileError: string | null;
  onChooseFile: () => void;
}

export function StartStep({ fileError, onChooseFile }: StartStepProps): ReactNode {
  return (
    <ImportStep
      footer={
        <>
          <ErrorMessage message={fileError} />
          <Button icon={FileDown} label="Choose a CSV file" onPress={onChooseFile} />
        </>
      }
    >
      <ScreenIntro
        title="Bring your history"
        message="Add workouts, food, weight and sleep from another app. You see a preview first, and can undo the import in one step."
      />
      <RecentImports />
      <SectionHeader title="How to export from your app" />
      {EXPORT_GUIDE_GROUPS.map((group) => (
        <ExportGuideCard key={group.title} {...group} />
      ))}
    </ImportStep>
  );
}
