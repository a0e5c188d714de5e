import { ImportFileError } from '@workout-meal-log/domain/import';
import { useState } from 'react';

import { type JobState, useCancellableJob } from '../../account/useCancellableJob';
import { useServices } from '../../services/ServicesContext';
import { type ParsedFile, readImportFile } from './readImportFile';

const UNREADABLE_FILE_MESSAGE =
  'This file could not be opened. Save it to your phone, then try again.';

interface FileChoice {
  file: ParsedFile | null;
  /** Changes with every chosen file. */
  fileKey: number;
  /** Why the last chosen file was refused. */
  fileError: string | null;
  /** Set from when a file is picked until it is parsed. */
  readingState: JobState | null;
  /** Keeps the current file when the user closes the picker without choosing another. */
  chooseFile: () => Promise<void>;
  cancelReading: () => void;
}

export function useFileChoice(): FileChoice {
  const { pickFile, playHaptic, reportError } = useServices();
  const [file, setFile] = useState<ParsedFile | null>(null);
  const [fileKey, setFileKey] = useState(0);
  const [fileError, setFileError] = useState<string | null>(null);

  const { jobState, runJob, cancelJob } = useCancellableJob((error) => {
    const isRefusal = error instanceof ImportFileError;
    if (!isRefusal) reportError(error);
    playHaptic('error');
    setFileError(isRefusal ? error.message : UNREADABLE_FILE_MESSAGE);
  });

  function chooseFile(): Promise<void> {
    return runJob(async (options) => {
      const pickedFile = await pickFile();
      if (!pickedFile) return;

      setFile(null);
      setFileError(null);
      setFileKey((key) => key + 1);
      options.onProgress?.(0);
      setFile(await readImportFile(pickedFile, options));
    });
  }

  const readingState = jobState?.progress === null ? null : jobState;
  return { file, fileKey, fileError, readingState, chooseFile, cancelReading: cancelJob };
}
