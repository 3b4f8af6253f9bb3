import { DEFAULT_VOICE, type MediaPath } from '@multitool/contract';
import { AppError } from '../errors.ts';
import { fewAtATime } from './few-at-a-time.ts';
import { requireMedia } from './replies.ts';
import { speechParts } from './speech-parts.ts';
import type { ToolFunction } from './tool.ts';

export const readAloud: ToolFunction<'tts'> = async (input, context) => {
  const { models, media, progress, reportUsage } = context;
  const { spokenText } = await import('@multitool/contract/markdown');
  const texts = speechParts(spokenText(input.text));
  if (texts.length === 0) throw new AppError('invalid_input', 'The text has no words to read');

  const voice = input.voice ?? DEFAULT_VOICE;
  const sounds = fewAtATime([...texts.entries()], context.signal, async ([index, text], signal) => {
    const reply = await models.speech.speak({ text, voice }, { signal, reportUsage });
    return media.saveOutput(`part-${index + 1}`, requireMedia(reply).bytes);
  });

  const parts: MediaPath[] = [];
  for await (const path of sounds) {
    parts.push(path);
    progress.part(path);
  }
  return { output: { parts } };
};
