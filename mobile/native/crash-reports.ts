import {
  CodeGenerator,
  withAppDelegate,
  withMainApplication,
  type ConfigPlugin,
} from 'expo/config-plugins';

const swift = (dsn: string) => `
    RNSentrySDK.start { options in
      options.dsn = ${JSON.stringify(dsn)}
      options.maxBreadcrumbs = 0
      options.beforeSend = { event in
        for exception in event.exceptions ?? [] {
          exception.value = ""
          exception.mechanism?.data = nil
        }
        return event
      }
    }`;

const kotlin = (dsn: string) => `
    io.sentry.react.RNSentrySDK.init(this) { options ->
      options.dsn = ${JSON.stringify(dsn)}
      options.maxBreadcrumbs = 0
      options.setBeforeSend { event, _ ->
        event.exceptions?.forEach { it.value = null }
        event
      }
    }`;

/** Fails the build if a later template lacks the anchor. */
function insertBefore(src: string, anchor: RegExp, tag: string, newSrc: string): string {
  return CodeGenerator.mergeContents({ src, anchor, tag, newSrc, offset: 0, comment: '//' })
    .contents;
}

/**
 * Starts Sentry's native SDKs at launch. A native crash's message can quote a file name or a fatal
 * JavaScript error, and only a native hook can remove it.
 */
export const withContentFreeCrashReports: ConfigPlugin<string> = (config, dsn) => {
  const withIos = withAppDelegate(config, (project) => {
    const file = project.modResults;
    const imports = 'import RNSentry\nimport Sentry';
    file.contents = insertBefore(file.contents, /^import React$/, 'crash-imports', imports);
    file.contents = insertBefore(file.contents, /let delegate = /, 'crash-reports', swift(dsn));
    return project;
  });
  return withMainApplication(withIos, (project) => {
    const file = project.modResults;
    file.contents = insertBefore(
      file.contents,
      /loadReactNative\(this\)/,
      'crash-reports',
      kotlin(dsn),
    );
    return project;
  });
};
