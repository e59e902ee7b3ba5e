const { testEnvironment } = require('jest-expo/jest-preset');
const tsx = require('tsx/cjs/api');

/** Runs the backend beside the test's sandbox, where the phone's globals, mocks and timers do not reach it. */
module.exports = class PhoneEnvironment extends require(testEnvironment) {
  async setup() {
    await super.setup();
    this.global.openBackend = () => loadBackend().openBackend();
  }
};

function loadBackend() {
  const unregister = tsx.register();
  try {
    return require('./backend.ts');
  } finally {
    unregister();
  }
}
