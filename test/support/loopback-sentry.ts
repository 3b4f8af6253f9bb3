import { gunzipSync } from 'node:zlib';
import { loopbackProvider } from './loopback-provider.ts';

/** Takes Sentry's envelopes on loopback. `settings` sends it every error and every trace. */
export async function loopbackSentry() {
  const { url, requests } = await loopbackProvider({ body: {} });
  const text = () =>
    requests
      .map(({ headers, bytes }) => (headers['content-encoding'] ? gunzipSync(bytes) : bytes))
      .join('\n');
  const items = () => Array.from(text().match(/.+/g) ?? [], (line) => JSON.parse(line));

  return {
    settings: { SENTRY_DSN: `${url.replace('//', '//key@')}/1`, SENTRY_TRACES_SAMPLE_RATE: '1' },
    text,
    errors: () => items().filter((item) => item.exception),
    spans: () => items().flatMap((item) => item.items ?? []),
  };
}
