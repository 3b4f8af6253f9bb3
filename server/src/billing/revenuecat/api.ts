import { setTimeout as sleep } from 'node:timers/promises';
import * as z from 'zod';
import { AppError } from '../../errors.ts';
import type { RevenueCatSettings } from './settings.ts';

const TIMEOUT_MS = 10_000;

// A phone may be waiting. After a longer pause than this, the retry is left to a sweep.
const LONGEST_BACKOFF_SECONDS = 3;

/** Every item of a customer's list. RevenueCat has no customer until the phone's SDK has run. */
export async function getList<Item>(
  settings: RevenueCatSettings,
  path: string,
  item: z.ZodType<Item>,
): Promise<Item[]> {
  const Page = z.object({ items: z.array(item), next_page: z.string().nullish() });
  const first = await get(settings, `${path}?limit=100`);
  if (first.status === 404) return [];

  let page = bodyOf(first, Page);
  const items = page.items;
  while (page.next_page) {
    page = await getOne(settings, page.next_page, Page);
    items.push(...page.items);
  }
  return items;
}

export async function getOne<Body>(
  settings: RevenueCatSettings,
  path: string,
  schema: z.ZodType<Body>,
): Promise<Body> {
  return bodyOf(await get(settings, path), schema);
}

interface Reply {
  status: number;
  text: string;
  retryAfterSeconds: number;
}

function bodyOf<Body>({ status, text }: Reply, schema: z.ZodType<Body>): Body {
  if (status === 200) return schema.parse(JSON.parse(text));
  const willPass = status === 423 || status === 429 || status >= 500;
  throw new AppError(willPass ? 'busy' : 'failed', `RevenueCat answered with status ${status}`);
}

async function get(settings: RevenueCatSettings, path: string): Promise<Reply> {
  const reply = await send(settings, path);
  if (reply.status !== 429 || reply.retryAfterSeconds > LONGEST_BACKOFF_SECONDS) return reply;
  await sleep(reply.retryAfterSeconds * 1000);
  return send(settings, path);
}

async function send(settings: RevenueCatSettings, path: string): Promise<Reply> {
  // A next page may be given as a whole URL, and our key must go to no other host.
  const { origin } = new URL(settings.REVENUECAT_BASE_URL);
  const { pathname, search } = new URL(path, origin);
  try {
    const response = await fetch(origin + pathname + search, {
      headers: { authorization: `Bearer ${settings.REVENUECAT_API_KEY}` },
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const retryAfterSeconds = Number(response.headers.get('retry-after') ?? 1);
    return { status: response.status, text: await response.text(), retryAfterSeconds };
  } catch {
    throw new AppError('busy', 'RevenueCat could not be reached');
  }
}
