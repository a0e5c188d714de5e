const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const NativeEnvironment = require(require('jest-expo/ios/jest-preset').testEnvironment);

let canvasKitPromise;

/** CanvasKit runs outside Jest's sandbox, so its `instanceof Array` rejects the app's arrays. */
function convertToHostArray(colors) {
  return Array.isArray(colors) ? Array.from(colors) : colors;
}

async function loadCanvasKit() {
  const canvasKit = await initializeCanvasKit({});
  const { MakeLinearGradient, MakeRadialGradient } = canvasKit.Shader;
  canvasKit.Shader.MakeLinearGradient = (start, end, colors, ...options) =>
    MakeLinearGradient(start, end, convertToHostArray(colors), ...options);
  canvasKit.Shader.MakeRadialGradient = (center, radius, colors, ...options) =>
    MakeRadialGradient(center, radius, convertToHostArray(colors), ...options);
  // Without this, a failure message serializes the whole WebAssembly heap.
  canvasKit.toJSON = () => 'CanvasKit';
  return canvasKit;
}

/** React Native's Jest environment, plus the CanvasKit that Skia draws with outside a phone. */
module.exports = class SkiaEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup();
    canvasKitPromise ??= loadCanvasKit();
    this.global.CanvasKit = await canvasKitPromise;
  }
};
