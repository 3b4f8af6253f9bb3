import * as Sentry from '@sentry/react-native';

const SHARE_OF_SESSIONS_TRACED = 0.1;

/** An error's message can quote a prompt, an answer or a file name. Its type and stack cannot. */
function withoutContent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const values = event.exception?.values?.map((exception) => ({ ...exception, value: undefined }));
  return {
    ...event,
    exception: { values },
    message: undefined,
    extra: undefined,
    request: undefined,
    breadcrumbs: undefined,
  };
}

/**
 * Starts Sentry if there is a DSN, and gives the function that reports an error.
 * The app is not passed through `Sentry.wrap`, which records the text under each touch.
 */
export function startMonitoring(dsn: string | undefined): (error: unknown) => void {
  if (!dsn) return () => undefined;
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    enableNetworkBreadcrumbs: false,
    tracesSampleRate: SHARE_OF_SESSIONS_TRACED,
    beforeSend: withoutContent,
  });
  return (error) => void Sentry.captureException(error);
}
