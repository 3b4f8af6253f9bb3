import {
  appLoaded,
  captureException,
  getClient,
  init,
  reactNativeTracingIntegration,
  type ErrorEvent,
  type Exception,
  type StackFrame,
} from '@sentry/react-native';

export interface Monitoring {
  reportError: (error: unknown) => void;
  /** Ends the time that is reported as the app's start. */
  reportStarted: () => void;
}

const SHARE_OF_SCREENS_TIMED = 0.1;

const placeOf = (frame: StackFrame) => [frame.function, frame.lineno, frame.colno].join();

/** A message can quote a prompt, an answer or a file name. A type and a stack cannot. */
function withoutMessage({ value = '', stacktrace, ...exception }: Exception): Exception {
  // A stack's text begins with the message, and Sentry takes any line with a path for a frame.
  const misread = getClient()
    ?.getOptions()
    .stackParser(`${exception.type ?? ''}: ${value}`);
  const misreadPlaces = new Set(misread?.map(placeOf));
  const frames = stacktrace?.frames?.filter((frame) => !misreadPlaces.has(placeOf(frame)));
  return { ...exception, stacktrace: frames && { frames } };
}

function withoutContent(event: ErrorEvent): ErrorEvent {
  return {
    ...event,
    exception: { values: event.exception?.values?.map(withoutMessage) },
    message: undefined,
    extra: undefined,
    request: undefined,
    breadcrumbs: undefined,
  };
}

/**
 * Starts Sentry if there is a DSN. It gets errors, and the timing of the start and of screens.
 * The app is not passed through `Sentry.wrap`, which records the text under each touch.
 */
export function startMonitoring(dsn: string | undefined): Monitoring {
  if (!dsn) return { reportError: () => undefined, reportStarted: () => undefined };
  init({
    dsn,
    // The native SDK is already running, with the hook in native/crash-reports.ts.
    autoInitializeNativeSdk: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    tracesSampleRate: SHARE_OF_SCREENS_TIMED,
    // A request's span holds its whole URL, and the server times requests itself.
    integrations: [reactNativeTracingIntegration({ traceFetch: false, traceXHR: false })],
    beforeSend: withoutContent,
  });
  return { reportError: (error) => void captureException(error), reportStarted: appLoaded };
}
