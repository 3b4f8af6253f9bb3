import * as z from 'zod';
import { StartupError } from './errors.ts';
import { MediaSettings, S3Settings } from './media/media-settings.ts';
import { CompatibleSettings } from './models/model-settings.ts';
import { MonitoringSettings } from './monitoring/monitoring.ts';

type Environment = Record<string, string | undefined>;

const Count = z.coerce.number().int().min(0);

const ProxyAddress = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  'Expected addresses or ranges such as 10.0.0.0/8, separated by commas',
);

const ServerSettings = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected postgres://…'),
  DATABASE_POOL_SIZE: Count.min(1).default(10),
  HOST: z.string().optional(),
  PORT: Count.max(65_535).default(3000),
  /** A proxy is usually on a private address, and a client on the internet never is. */
  TRUST_PROXY: z
    .string()
    .default('loopback, linklocal, uniquelocal')
    .transform((list) => list.split(/\s*,\s*/))
    .pipe(z.array(ProxyAddress)),
  JOB_CONCURRENCY: Count.min(1).default(50),
  /** Most platforms kill a process 30 seconds after asking it to stop. */
  DRAIN_SECONDS: Count.default(25),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});

/** A group of settings that is read only if the one that switches it on is set. */
export function ifSet<Group extends z.ZodType>(name: string, group: Group) {
  return z.preprocess((env: Environment) => (env[name] ? env : undefined), group.optional());
}

/** What every entry point reads. Each adds the groups for its own services. */
export const Settings = z.object({
  server: ServerSettings,
  media: MediaSettings,
  s3: ifSet('S3_BUCKET', S3Settings),
  compatible: ifSet('TEXT_BASE_URL', CompatibleSettings),
  monitoring: MonitoringSettings,
});
export type Settings = z.infer<typeof Settings>;

/** Reads each group from the environment, where blank means unset, and names all that is wrong. */
export function readSettings<Groups extends z.ZodObject>(
  groups: Groups,
  env: Environment,
): z.infer<Groups> {
  const given = Object.fromEntries(
    Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const parsed = groups.safeParse(
    Object.fromEntries(Object.keys(groups.shape).map((group) => [group, given])),
  );
  if (parsed.success) return parsed.data;

  const problems = parsed.error.issues.map(({ path, message }) => {
    const name = String(path[1]);
    return given[name] ? `${name} is not valid. ${message}` : `${name} is not set.`;
  });
  throw new StartupError([...problems, 'See .env.example for every setting.'].join('\n'));
}
