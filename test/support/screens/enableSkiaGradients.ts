import { runInThisContext } from 'node:vm';

// Evaluates in Node's main context, so the result is the Array class outside Jest's sandbox.
const HostArray = runInThisContext('Array') as ArrayConstructor;

type GradientColors = Float32Array | Uint32Array | Float32Array[];

function convertColors(colors: GradientColors): GradientColors {
  return Array.isArray(colors) ? HostArray.from(colors) : colors;
}

/**
 * CanvasKit is loaded outside Jest's sandbox, so its `instanceof Array` check rejects the colour
 * arrays of the app. This converts them to arrays that pass.
 */
export function enableSkiaGradients(): void {
  const { Shader } = CanvasKit;
  const makeLinearGradient = Shader.MakeLinearGradient.bind(Shader);
  const makeRadialGradient = Shader.MakeRadialGradient.bind(Shader);
  Shader.MakeLinearGradient = (start, end, colors, ...options) =>
    makeLinearGradient(start, end, convertColors(colors), ...options);
  Shader.MakeRadialGradient = (center, radius, colors, ...options) =>
    makeRadialGradient(center, radius, convertColors(colors), ...options);
}
