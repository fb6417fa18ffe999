const { TestEnvironment } = require('jest-environment-node');

/**
 * Ends the timers of a test file with that file. The app's runtime lives as long as its process,
 * and Jest runs many files in one: a sync retry would otherwise connect during the next file.
 */
module.exports = class TimerCleanupEnvironment extends TestEnvironment {
  timers = [];
  hasEnded = false;

  async setup() {
    await super.setup();
    for (const name of ['setTimeout', 'setInterval']) {
      const startTimer = this.global[name];
      this.global[name] = (...parameters) => {
        const timer = startTimer(...parameters);
        if (this.hasEnded) clearTimeout(timer);
        else this.timers.push(timer);
        return timer;
      };
    }
  }

  async teardown() {
    this.hasEnded = true;
    this.timers.forEach(clearTimeout);
    await super.teardown();
  }
};
