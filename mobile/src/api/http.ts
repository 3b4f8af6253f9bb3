import { STREAM_HEARTBEAT_MS } from '@multitool/contract';
import { createParser } from 'eventsource-parser';
import { checkResponse } from './errors.ts';

const PATIENCE_MS = 2.5 * STREAM_HEARTBEAT_MS;

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  headers?: Record<string, string>;
  body?: object;
  signal?: AbortSignal;
}

/** Passes on a response's text as it arrives, and gives up on a connection that has gone quiet. */
async function receive(
  { method, url, headers, body, signal }: HttpRequest,
  onText: (text: string) => void,
) {
  const quiet = new AbortController();
  const startTimer = () => setTimeout(() => quiet.abort(), PATIENCE_MS);
  let timer = startTimer();
  try {
    const response = await fetch(url, {
      method,
      headers: body ? { ...headers, 'Content-Type': 'application/json' } : headers,
      body: body && JSON.stringify(body),
      signal: signal ? AbortSignal.any([signal, quiet.signal]) : quiet.signal,
    });
    if (!response.ok) checkResponse(response.status, await response.text());
    if (!response.body) return;

    const reader = response.body.getReader();
    const decoder = new TextDecoder();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      clearTimeout(timer);
      timer = startTimer();
      onText(decoder.decode(chunk.value, { stream: true }));
    }
  } finally {
    clearTimeout(timer);
  }
}

export async function requestJson(request: HttpRequest): Promise<unknown> {
  let json = '';
  await receive(request, (text) => (json += text));
  return json === '' ? null : JSON.parse(json);
}

/** Passes on the JSON of each server-sent event, until the stream ends. */
export function requestEvents(
  request: HttpRequest,
  onEvent: (event: unknown) => void,
): Promise<void> {
  const parser = createParser({ onEvent: ({ data }) => onEvent(JSON.parse(data)) });
  const headers = { ...request.headers, Accept: 'text/event-stream' };
  return receive({ ...request, headers }, (text) => parser.feed(text));
}
