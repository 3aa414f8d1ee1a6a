const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const PhoneEnvironment = require('jest-expo/src/preset/nativeEnvironment');

// An environment's module outlives a test file, so each worker compiles CanvasKit once.
let canvasKit;

module.exports = class extends PhoneEnvironment {
  async setup() {
    await super.setup();

    // Expo replaces the global fetch with one that needs a phone. Tests that talk to a server hand this one in.
    this.global.nodeFetch = fetch;

    canvasKit ??= loadCanvasKit();
    this.global.CanvasKit = await canvasKit;
  }
};
