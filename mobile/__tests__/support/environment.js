const { testEnvironment } = require('jest-expo/jest-preset');
const { register } = require('tsx/cjs/api');

const unregister = register();
const { runApp } = require('../../../test/support/app');
unregister();

/** Runs the in-memory stand-in outside Jest's sandbox, and hands it in as `standIn`. */
module.exports = class extends require(testEnvironment) {
  async setup() {
    await super.setup();
    this.global.standIn = await runApp('stand-in');
  }

  async teardown() {
    await this.global.standIn.stop();
    await super.teardown();
  }
};
