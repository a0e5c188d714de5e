import type { ReactNode } from 'react';

import { FileImport } from './FileImport';
import { ProgressStep } from './ProgressStep';
import { StartStep } from './start/StartStep';
import { useFileChoice } from './useFileChoice';

export function ImportScreen(): ReactNode {
  const { file, fileKey, fileError, readingState, chooseFile, cancelReading } = useFileChoice();

  if (readingState) {
    return (
      <ProgressStep
        title="Reading your file"
        message="Nothing is added to your log until you have seen the preview."
        jobState={readingState}
        onCancel={cancelReading}
      />
    );
  }
  if (file) return <FileImport key={fileKey} file={file} onChooseFile={chooseFile} />;
  return <StartStep fileError={fileError} onChooseFile={chooseFile} />;
}
