import { randomUUID } from 'node:crypto';
import { withTurn, type CallTurn, type Language, type LanguagePair } from '@multitool/contract';
import { speakerLanguage } from './speaker-language.ts';

// Enough for a phone that has missed some, and for a model that joins midway.
const KEPT_TURNS = 20;

export type Transcript = ReturnType<typeof createTranscript>;

/** Gathers the model's pieces of text into turns, and announces every change. */
export function createTranscript(
  earlierTurns: CallTurn[],
  languages: LanguagePair | undefined,
  announce: (turn: CallTurn, finished: boolean) => void,
) {
  let latestTurns = earlierTurns;
  let open = emptyTurn();

  function publish(finished: boolean) {
    if (open.heard === '') return;
    const turn = {
      id: open.id,
      heard: open.heard.trim(),
      reply: open.reply.trim(),
      language: languages && (open.language ?? speakerLanguage(open, languages)),
    };
    latestTurns = withTurn(latestTurns, turn).slice(-KEPT_TURNS);
    announce(turn, finished);
  }

  return {
    latestTurns: () => latestTurns,
    /** `language` is the model's own finding, which only some models give. */
    addHeard(text: string, language?: Language) {
      open.heard += text;
      open.language ??= languages?.find((ours) => ours === language);
      publish(false);
    },
    addReply(text: string) {
      open.reply += text;
      publish(false);
    },
    withdrawReply() {
      open.reply = '';
    },
    finishTurn() {
      publish(true);
      open = emptyTurn();
    },
  };
}

function emptyTurn(): CallTurn {
  return { id: randomUUID(), heard: '', reply: '' };
}
