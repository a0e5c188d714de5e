import { runInThisContext } from 'node:vm';

// Evaluates in Node's main context, so the result is the Array class outside Jest's sandbox.
const HostArray = runInThisContext('Array') as ArrayConstructor;

/**
 * CanvasKit is loaded outside Jest's sandbox, so its `instanceof Array` check rejects the colour
 * arrays of the app. This converts them to arrays that pass.
 */
export function enableSkiaGradients(): void {
  const { Shader } = CanvasKit;
  const makeLinearGradient = Shader.MakeLinearGradient.bind(Shader);
  const makeRadialGradient = Shader.MakeRadialGradient.bind(Shader);
  Shader.MakeLinearGradient = (start, end, colors, ...options) =>
    makeLinearGradient(start, end, HostArray.from(colors), ...options);
  Shader.MakeRadialGradient = (center, radius, colors, ...options) =>
    makeRadialGradient(center, radius, HostArray.from(colors), ...options);
}
