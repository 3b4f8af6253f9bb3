import type { MusicModel } from '../media-models.ts';
import type { GeminiSettings } from '../model-settings.ts';
import { inlineMedia, interact } from './interactions.ts';

export function geminiMusic(settings: GeminiSettings): MusicModel {
  const model = settings.GEMINI_MUSIC_MODEL;
  return {
    async compose(prompt, call) {
      const { finish, interaction } = await interact(settings, { model, input: prompt }, call);
      return { finish, media: inlineMedia(interaction.output_audio) };
    },
  };
}
