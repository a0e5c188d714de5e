import type { TestProject } from 'vitest/node';

import { type PreviewAddresses, startTestPreview } from './testPreview';

declare module 'vitest' {
  interface ProvidedContext {
    previewAddresses: PreviewAddresses;
  }
}

export default async function setUpPreview(project: TestProject): Promise<() => Promise<void>> {
  const preview = await startTestPreview();
  project.provide('previewAddresses', preview.addresses);
  return preview.stop;
}
