import type { Voice } from '@multitool/contract';
import { wavOf } from '../../media/wav.ts';
import type { GeminiSettings } from '../model-settings.ts';
import type { SpeechModel } from '../speech-models.ts';
import { inlineMedia, interact } from './interactions.ts';

const GEMINI_VOICES: Record<Voice, string> = {
  clear: 'Erinome',
  warm: 'Sulafat',
  bright: 'Zephyr',
  deep: 'Charon',
};

const BARE_SAMPLES = /^audio\/(l16|pcm)/i;
const USUAL_SAMPLE_RATE = 24_000;

export function geminiSpeech(settings: GeminiSettings): SpeechModel {
  return {
    async speak({ text, voice }, call) {
      const { finish, interaction } = await interact(
        settings,
        {
          model: settings.GEMINI_SPEECH_MODEL,
          input: text,
          response_format: { type: 'audio' },
          generation_config: { speech_config: [{ voice: GEMINI_VOICES[voice] }] },
        },
        call,
      );
      const media = inlineMedia(interaction.output_audio);
      if (!media || !BARE_SAMPLES.test(media.mimeType)) return { finish, media };

      const rate = interaction.output_audio?.sample_rate ?? /rate=(\d+)/.exec(media.mimeType)?.[1];
      const bytes = await wavOf(media.bytes, Number(rate ?? USUAL_SAMPLE_RATE));
      return { finish, media: { mimeType: 'audio/wav', bytes } };
    },
  };
}
