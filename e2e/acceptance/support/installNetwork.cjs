Object.assign(globalThis, globalThis.nodeNetworkGlobals);
