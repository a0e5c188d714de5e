/**
 * CanvasKit is loaded outside Jest's sandbox, so its `instanceof Array` check rejects the colour
 * arrays of the app. `structuredClone` also comes from outside, and returns arrays that pass.
 */
export function enableSkiaGradients(): void {
  const { Shader } = CanvasKit;
  const makeLinearGradient = Shader.MakeLinearGradient.bind(Shader);
  const makeRadialGradient = Shader.MakeRadialGradient.bind(Shader);
  Shader.MakeLinearGradient = (start, end, colors, ...options) =>
    makeLinearGradient(start, end, structuredClone(colors), ...options);
  Shader.MakeRadialGradient = (center, radius, colors, ...options) =>
    makeRadialGradient(center, radius, structuredClone(colors), ...options);
}
