import * as z from 'zod';
import { AppError } from '../errors.ts';
import type { TextRequest } from '../models/text-model.ts';
import { requireText } from './replies.ts';
import type { ToolContext } from './tool.ts';

const ATTEMPTS = 2;

/** Asks for JSON and checks it. Not every provider keeps to a schema, so a miss gets one more try. */
export async function writeJson<Value>(
  request: Omit<TextRequest, 'json'>,
  { name, schema }: { name: string; schema: z.ZodType<Value> },
  context: ToolContext,
): Promise<Value> {
  const json = { name, schema: z.toJSONSchema(schema, { io: 'input' }) };
  for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
    const text = requireText(await context.models.text.write({ ...request, json }, context));
    const checked = schema.safeParse(objectIn(text));
    if (checked.success) return checked.data;
  }
  throw new AppError('failed', `The model's ${name} did not fit its schema`);
}

/** Some models put a code fence or a sentence around their JSON. */
function objectIn(text: string): unknown {
  try {
    return JSON.parse(text.slice(text.indexOf('{'), text.lastIndexOf('}') + 1));
  } catch {
    return undefined;
  }
}
