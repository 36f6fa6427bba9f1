const { TestEnvironment } = require('jest-environment-node');

/**
 * Adds a global `setTimeZone(name)`. A test cannot assign `process.env.TZ` itself, because Jest
 * gives it a copy of `process.env` whose changes never reach the date cache.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  originalTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (name) => {
      process.env.TZ = name;
    };
  }

  async teardown() {
    if (this.originalTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
