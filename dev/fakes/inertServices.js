const doNothing = async () => {};

/** The services whose effect cannot be observed outside a phone. */
export function createInertServices() {
  return {
    haptics: { signalSelection: doNothing, signalImpact: doNothing },
    keepAwake: { acquireLock: doNothing, releaseLock: doNothing },
    systemUi: { hideSplashScreen: doNothing, applyTheme: doNothing },
  };
}
