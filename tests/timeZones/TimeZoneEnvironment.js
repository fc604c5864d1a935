const { TestEnvironment } = require('jest-environment-node');

/** A test's `process.env` is a copy, so only code outside the sandbox can change the time zone. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  originalTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = (timeZone) => this.setTimeZone(timeZone);
  }

  async teardown() {
    this.setTimeZone();
    await super.teardown();
  }

  setTimeZone(timeZone = this.originalTimeZone) {
    if (timeZone === undefined) delete process.env.TZ;
    else process.env.TZ = timeZone;
  }
};
