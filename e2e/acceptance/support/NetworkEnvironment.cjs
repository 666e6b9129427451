const ReactNativeEnvironment = require(require('jest-expo/ios/jest-preset').testEnvironment);

/** jest-expo replaces `fetch` with one that reaches no network, so Node's own is kept for installNetwork.cjs. */
module.exports = class NetworkEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeNetworkGlobals = { fetch, Headers, Request, Response, AbortController, AbortSignal };
  }
};
