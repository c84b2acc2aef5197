const PhoneEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

const HOME_ZONE = 'America/Chicago';

/** Adds `setTimeZone(zone)`, which a test cannot do itself, as it gets only a copy of `process.env`. */
module.exports = class extends PhoneEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone = HOME_ZONE) => {
      process.env.TZ = zone;
    };
    this.global.setTimeZone();
  }
};
