import type { GeminiSettings } from '../model-settings.ts';
import { SPEAKER_LIMIT_SECONDS, type TranscriptionModel } from '../speech-models.ts';
import { interact, type InteractionRequest } from './interactions.ts';
import { timedWords } from './timed-words.ts';
import { withUploadedFile } from './uploaded-file.ts';

export function geminiTranscription(settings: GeminiSettings): TranscriptionModel {
  return {
    transcribe: (sound, call) =>
      withUploadedFile(settings, sound, call.signal, async (uri) => {
        const withSpeakers = sound.durationSeconds <= SPEAKER_LIMIT_SECONDS;
        const request: InteractionRequest = {
          model: settings.GEMINI_TRANSCRIBE_MODEL,
          input: [{ type: 'audio', uri, mime_type: sound.mimeType }],
          generation_config: {
            transcription_config: {
              mode: {
                type: 'verbatim',
                timestamp_granularities: ['word'],
                diarization_mode: withSpeakers ? 'speaker' : undefined,
              },
            },
          },
        };
        const { finish, interaction } = await interact(settings, request, call);
        return { finish, words: finish === 'stop' ? timedWords(interaction) : [] };
      }),
  };
}
