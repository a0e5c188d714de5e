import { createFakeServices } from '@workout-meal-log/dev/createFakeServices';
import { App } from '@workout-meal-log/mobile/src/App';
import { createAppRuntime } from '@workout-meal-log/mobile/src/runtime/createAppRuntime';
import type { ReactNode } from 'react';

import { loadBrowserCatalog } from './browserDatabase';
import { previewCoreServices } from './previewCoreServices';

const { locale } = new Intl.NumberFormat().resolvedOptions();
// Loaded at start, so that it is available offline, as a bundled file is on a phone.
const catalogPromise = loadBrowserCatalog();
const runtime = createAppRuntime(
  createFakeServices(previewCoreServices, locale, () => catalogPromise),
);

export default function PreviewApp(): ReactNode {
  return <App runtime={runtime} />;
}
