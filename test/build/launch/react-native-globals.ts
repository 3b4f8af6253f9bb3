import { inert, nativeModules } from './inert.ts';

const screen = { x: 0, y: 0, width: 390, height: 844, scale: 3, fontScale: 1 };
const safeArea = { frame: screen, insets: { top: 0, right: 0, bottom: 0, left: 0 } };
const constants = (values) => ({ getConstants: () => values });

/** Lays nothing out. It only tells of each text, and gives the safe area to the view that waits for it. */
function renderer(onText) {
  let sendEvent;
  return inert({
    registerEventHandler: (handler) => (sendEvent = handler),
    createNode(tag, name, root, props, view) {
      if (name === 'RCTRawText') onText(props.text);
      if (name === 'RNCSafeAreaProvider')
        setTimeout(sendEvent, 0, view, 'topInsetsChange', safeArea);
      return {};
    },
  });
}

/** What React Native's native side gives a bundle before it runs. */
export function reactNativeGlobals({ onText, onError }) {
  return {
    setTimeout,
    clearTimeout,
    setInterval,
    clearInterval,
    atob,
    TextEncoder,
    TextDecoder,
    requestAnimationFrame: setTimeout,
    cancelAnimationFrame: clearTimeout,
    HermesInternal: inert(),
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    RN$handleException: onError,
    nativeLoggingHook() {},
    nativeFabricUIManager: renderer(onText),
    __nativeComponentRegistry__hasComponent: () => true,
    __workletsModuleProxy: inert(),
    __reanimatedModuleProxy: inert(),
    nativeModuleProxy: nativeModules({
      DeviceInfo: constants({ Dimensions: { window: screen, screen } }),
      EXDevLauncher: null,
      I18nManager: constants({ isRTL: false }),
      IntentAndroid: { getInitialURL: async () => null },
      NativeMicrotasksCxx: { queueMicrotask },
      NativePerformanceCxx: { now: () => performance.now(), timeOrigin: () => 0 },
      NativeReactNativeFeatureFlagsCxx: new Proxy({}, { has: () => true, get: () => () => null }),
      PlatformConstants: constants({ reactNativeVersion: {}, osVersion: '18.0', Version: 35 }),
      RNCSafeAreaContext: constants({ initialWindowMetrics: safeArea }),
      SourceCode: constants({ scriptURL: 'file:///main.jsbundle' }),
    }),
  };
}
