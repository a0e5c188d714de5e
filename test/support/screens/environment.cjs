const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const NativeEnvironment = require(require('jest-expo/ios/jest-preset').testEnvironment);

let canvasKitPromise;

/** React Native's Jest environment, plus the CanvasKit that Skia draws with outside a phone. */
module.exports = class SkiaEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup();
    canvasKitPromise ??= initializeCanvasKit({});
    this.global.CanvasKit = await canvasKitPromise;
    // Without this, a failure message serializes the whole WebAssembly heap.
    this.global.CanvasKit.toJSON = () => 'CanvasKit';
  }
};
