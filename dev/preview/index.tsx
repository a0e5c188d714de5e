import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';

// Defined by a script element in public/index.html.
declare const CanvasKitInit: () => Promise<unknown>;

const MIN_WORKBENCH_WIDTH = 760;

// A wide window shows the workbench, whose phone-sized frame loads this page again.
const PreviewRoot = lazy(async () => {
  if (window.innerWidth >= MIN_WORKBENCH_WIDTH) return import('./workbench/Workbench');

  // Skia reads globalThis.CanvasKit when it is imported.
  Object.assign(globalThis, { CanvasKit: await CanvasKitInit() });
  return import('./PreviewApp');
});

registerRootComponent(() => (
  <Suspense>
    <PreviewRoot />
  </Suspense>
));
