import type { Skia } from '@shopify/react-native-skia';
import { getSkiaExports } from '@shopify/react-native-skia/lib/commonjs/headless';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb';

await LoadSkiaWeb();

/**
 * react-native-skia's API on CanvasKit, loaded from the paths that its headless guide gives.
 * The cast is needed because that build has its own copy of the type declarations.
 */
export const skia = getSkiaExports().Skia as unknown as typeof Skia;
