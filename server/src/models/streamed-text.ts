import { postForEvents, type EventStreamRequest } from './event-stream.ts';
import type { FinishReason, ModelCall, Usage } from './model-call.ts';
import { brokenOff, providerError, retryOnceIfBusy } from './provider-errors.ts';
import type { TextModel, TextReply, TextRequest } from './text-model.ts';

/** One event of a provider's stream, in our terms. */
export interface TextChunk {
  text?: string;
  finish?: FinishReason;
  tokens?: Omit<Usage, 'model'>;
  /** The status of an error that came inside a successful response. */
  errorStatus?: number;
}

/** All that differs between two providers of streamed text. */
export interface TextWireFormat {
  encode: (request: TextRequest) => EventStreamRequest & { model: string };
  decode: (data: string) => TextChunk;
}

export function streamedTextModel(format: TextWireFormat): TextModel {
  return {
    write: (request, call) => retryOnceIfBusy(call.signal, () => readReply(format, request, call)),
  };
}

async function readReply(
  format: TextWireFormat,
  request: TextRequest,
  call: ModelCall,
): Promise<TextReply> {
  const encoded = format.encode(request);
  const reply: TextChunk & { text: string } = { text: '' };

  function add(chunk: TextChunk) {
    reply.tokens = chunk.tokens ?? reply.tokens;
    if (reply.finish === 'blocked') return;
    if (chunk.errorStatus !== undefined) {
      // A retry would repeat the text that has gone out, so a late rate limit is a plain failure.
      throw reply.text === '' ? providerError(chunk.errorStatus) : brokenOff();
    }
    reply.finish = chunk.finish ?? reply.finish;
    if (chunk.text && chunk.finish !== 'blocked') {
      reply.text += chunk.text;
      request.onText?.(chunk.text);
    }
  }

  try {
    await postForEvents(encoded, call.signal, (data) => add(format.decode(data)));
  } finally {
    if (reply.tokens) call.reportUsage({ model: encoded.model, ...reply.tokens });
  }
  if (!reply.finish) throw brokenOff();
  return { finish: reply.finish, text: reply.text };
}
