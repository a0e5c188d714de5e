import { createFakeServices } from '@workout-meal-log/dev/createFakeServices';
import { App } from '@workout-meal-log/mobile/src/App';
import { createAppRuntime } from '@workout-meal-log/mobile/src/runtime/createAppRuntime';
import type { ReactNode } from 'react';

import { previewCoreServices } from './previewCoreServices';

const { locale } = new Intl.NumberFormat().resolvedOptions();
const runtime = createAppRuntime(createFakeServices(previewCoreServices, locale));

export default function PreviewApp(): ReactNode {
  return <App runtime={runtime} />;
}
