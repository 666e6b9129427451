const ReactNativeEnvironment = require(require('jest-expo/ios/jest-preset').testEnvironment);

module.exports = class NetworkEnvironment extends ReactNativeEnvironment {
  timers = [];

  async setup() {
    await super.setup();
    // jest-expo replaces `fetch` with one that reaches no network, so Node's own is kept for installNetwork.cjs.
    this.global.nodeNetworkGlobals = { fetch, Headers, Request, Response, AbortController, AbortSignal };
    this.global.setTimeout = (...timerArguments) => {
      const timer = setTimeout(...timerArguments);
      this.timers.push(timer);
      return timer;
    };
  }

  async teardown() {
    // Firebase Auth leaves a 30-second timer behind each failed request, which would keep the worker alive.
    this.timers.forEach(clearTimeout);
    await super.teardown();
  }
};
