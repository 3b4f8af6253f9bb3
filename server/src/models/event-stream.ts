import { StringDecoder } from 'node:string_decoder';
import { MEGABYTE } from '@multitool/contract';
import { createParser } from 'eventsource-parser';
import { getGlobalDispatcher, type Dispatcher } from 'undici';
import { brokenOff, providerError } from './provider-errors.ts';

export interface EventStreamRequest {
  url: URL;
  headers: Record<string, string>;
  body: object;
}

/**
 * Posts JSON and passes on the data of each server-sent event until the stream ends.
 * It uses undici's callbacks, since a Node stream costs more than the rest of a chat answer.
 */
export async function postForEvents(
  { url, headers, body }: EventStreamRequest,
  signal: AbortSignal,
  onData: (data: string) => void,
): Promise<void> {
  signal.throwIfAborted();
  const { promise: ended, resolve, reject } = Promise.withResolvers<undefined>();
  const decoder = new StringDecoder();
  let connection: Dispatcher.DispatchController | undefined;
  let latest = '';

  const parser = createParser({
    maxBufferSize: 4 * MEGABYTE,
    onEvent: ({ data }) => onData(data),
    // Gemini reports a failure in mid-answer as bare JSON, outside any event.
    onError: () => {
      throw brokenOff();
    },
  });

  function fail(error: unknown) {
    reject(error);
    connection?.abort(error as Error);
  }

  function feed(text: string) {
    latest = text;
    try {
      parser.feed(text);
    } catch (error) {
      fail(error);
    }
  }

  const onAbort = () => fail(signal.reason);
  signal.addEventListener('abort', onAbort);
  getGlobalDispatcher().dispatch(
    {
      origin: url.origin,
      path: url.pathname + url.search,
      method: 'POST',
      headers: { ...headers, 'content-type': 'application/json' },
      body: JSON.stringify(body),
    },
    {
      onRequestStart: (controller) => {
        connection = controller;
        if (signal.aborted) onAbort();
      },
      onResponseStart: (_, status) => {
        if (status >= 300) fail(providerError(status));
      },
      onResponseData: (_, chunk) => feed(decoder.write(chunk)),
      onResponseEnd: () => {
        // The last event may lack the blank line after it, but a whole stream ends its last line.
        if (latest.endsWith('\n')) feed('\n');
        else reject(brokenOff());
        resolve(undefined);
      },
      onResponseError: (_, error) => reject(error),
    },
  );
  await ended.finally(() => signal.removeEventListener('abort', onAbort));
}
