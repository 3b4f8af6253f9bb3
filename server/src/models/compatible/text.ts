import type { FinishReason } from '../model-call.ts';
import type { ModelService } from '../model-service.ts';
import type { CompatibleSettings } from '../model-settings.ts';
import { streamedTextModel, type TextChunk } from '../streamed-text.ts';
import type { TextModel, TextRequest, Turn } from '../text-model.ts';

/** Hands text over to an OpenAI-compatible server, and leaves the other capabilities alone. */
export function withCompatibleText(
  models: ModelService,
  settings: CompatibleSettings,
): ModelService {
  const provider = settings.TEXT_PROVIDER_NAME ?? new URL(settings.TEXT_BASE_URL).hostname;
  return { ...models, providers: [...models.providers, provider], text: compatibleText(settings) };
}

export function compatibleText(settings: CompatibleSettings): TextModel {
  const { TEXT_MODEL: model, TEXT_API_KEY: key } = settings;
  const url = new URL(`${settings.TEXT_BASE_URL}/chat/completions`);
  const headers: Record<string, string> = key ? { authorization: `Bearer ${key}` } : {};
  return streamedTextModel({
    encode: (request) => ({ model, url, headers, body: requestBody(model, request) }),
    decode,
  });
}

function requestBody(model: string, { instructions, turns, maxOutputTokens, json }: TextRequest) {
  return {
    model,
    messages: [{ role: 'system', content: instructions }, ...turns.map(message)],
    max_tokens: maxOutputTokens,
    stream: true,
    stream_options: { include_usage: true },
    ...(json && { response_format: { type: 'json_schema', json_schema: json } }),
  };
}

function message({ role, text, image }: Turn) {
  if (!image) return { role, content: text };
  const url = `data:${image.mimeType};base64,${image.bytes.toString('base64')}`;
  const picture = { type: 'image_url', image_url: { url } };
  return { role, content: text ? [picture, { type: 'text', text }] : [picture] };
}

interface Message {
  /** Some reasoning models send parts, with their thinking among them. */
  content?: string | { type: string; text?: string }[] | null;
  refusal?: string | null;
}

interface Completion {
  error?: { code?: number | string } | null;
  // A server that does not stream puts its whole answer in `message`.
  choices?: { delta?: Message; message?: Message; finish_reason?: string | null }[];
  usage?: { prompt_tokens: number; completion_tokens: number } | null;
}

const FINISH_REASONS = new Map<unknown, FinishReason>([
  ['stop', 'stop'],
  ['length', 'length'],
  ['content_filter', 'blocked'],
  // Together's, Hugging Face's and Mistral's own names.
  ['eos', 'stop'],
  ['eos_token', 'stop'],
  ['model_length', 'length'],
]);

function textOf(content: Message['content']): string | undefined {
  if (typeof content === 'string') return content;
  return content?.map(({ type, text }) => (type === 'text' ? text : '')).join('');
}

function decode(data: string): TextChunk {
  if (data === '[DONE]') return {};
  const { error, choices, usage } = JSON.parse(data) as Completion;
  if (error) return { errorStatus: Number(error.code) };
  const choice = choices?.[0];
  const said = choice?.delta ?? choice?.message;
  return {
    text: textOf(said?.content),
    finish: said?.refusal ? 'blocked' : FINISH_REASONS.get(choice?.finish_reason),
    tokens: usage
      ? { inputTokens: usage.prompt_tokens, outputTokens: usage.completion_tokens }
      : undefined,
  };
}
