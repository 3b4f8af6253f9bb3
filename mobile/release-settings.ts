import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import * as z from 'zod';
import type { Config } from './src/api/config.ts';

/** What a release build hands to the running app. */
export interface ReleaseExtra {
  config: Config;
  revenueCatKeys: { ios: string; android: string };
  sentryDsn?: string;
}

const SETTINGS_FILE = join(import.meta.dirname, 'release.env');

// Apple allows no underscore, and Android no hyphen.
const AppId = z
  .string()
  .regex(
    /^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i,
    'Expected letters and digits, as in com.example.app',
  );

const HttpsUrl = z.url({
  protocol: /^https$/,
  normalize: true,
  error: 'Expected an address that starts with https://',
});

/** Also refuses a Test Store key, which takes no money, and a secret key, which would be published. */
const publicStoreKey = (prefix: string) =>
  z.string().startsWith(prefix, `Expected the store's public key, which starts with ${prefix}`);

/** What a development build reads. It needs none of them. */
export const ProjectSettings = z.object({
  APP_ID: AppId.optional(),
  EAS_OWNER: z.string().optional(),
  EAS_PROJECT_ID: z.guid('Expected the id on the project’s page at expo.dev').optional(),
});
export type ProjectSettings = z.infer<typeof ProjectSettings>;

export const ReleaseSettings = ProjectSettings.extend({
  APP_ID: AppId,
  BACKEND_URL: HttpsUrl.regex(/^[^?#@]*$/, 'Expected no query, fragment or password').transform(
    (url) => url.replace(/\/+$/, ''),
  ),
  TERMS_URL: HttpsUrl,
  PRIVACY_URL: HttpsUrl,
  SUPPORT_URL: z.url({ protocol: /^(https|mailto)$/, error: 'Expected https://… or mailto:…' }),
  REVENUECAT_IOS_KEY: publicStoreKey('appl_'),
  REVENUECAT_ANDROID_KEY: publicStoreKey('goog_'),
  SENTRY_DSN: HttpsUrl.optional(),
  SENTRY_ORG: z.string().optional(),
  SENTRY_PROJECT: z.string().optional(),
})
  .refine(({ SENTRY_DSN, SENTRY_ORG }) => !SENTRY_DSN || SENTRY_ORG, alwaysNaming('SENTRY_ORG'))
  .refine(
    ({ SENTRY_DSN, SENTRY_PROJECT }) => !SENTRY_DSN || SENTRY_PROJECT,
    alwaysNaming('SENTRY_PROJECT'),
  );

// zod would skip these checks while any other setting is wrong.
function alwaysNaming(setting: string) {
  return { path: [setting], when: () => true };
}

/** Reads the file and the environment, where blank means unset, and names all that is wrong. */
export function readBuildSettings<Settings>(schema: z.ZodType<Settings>): Settings {
  const written = Object.entries({
    ...parseEnv(readFileSync(SETTINGS_FILE, 'utf8')),
    ...process.env,
  });
  const given = Object.fromEntries(
    written.flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : [])),
  );
  const parsed = schema.safeParse(given);
  if (parsed.success) return parsed.data;

  const lines = parsed.error.issues.map(({ path, message }) =>
    path.join() in given ? `${path.join()} is not valid. ${message}` : `${path.join()} is not set.`,
  );
  throw new Error(['Correct these settings in mobile/release.env:', ...lines].join('\n'));
}
