const preset = require('@react-native/jest-preset');

const ReactNativeEnvironment = require(preset.testEnvironment);

/**
 * Adds the global `setProcessTimeZone`. A test sees only a copy of `process.env`, so setting TZ
 * there has no effect; an environment runs outside that sandbox.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  originalTimeZone = process.env.TZ;

  setup() {
    this.global.setProcessTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
    return super.setup();
  }

  teardown() {
    if (this.originalTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.originalTimeZone;
    return super.teardown();
  }
};
