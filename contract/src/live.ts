import * as z from 'zod';
import { ErrorBody, ErrorCode } from './errors.ts';
import type { Job } from './jobs.ts';
import { Language, LocaleTag } from './languages.ts';
import { userText } from './text.ts';

export const LiveTool = z.enum(['voice', 'interpret']);
export type LiveTool = z.infer<typeof LiveTool>;

/** A call is one WebSocket. Text messages are JSON, and binary ones are mono 16-bit PCM. */
export const CALL = {
  path: '/v1/calls',
  microphoneHz: 16_000,
  speakerHz: 24_000,
  /** A call ends when nobody has spoken for this long, whether or not the phone is connected. */
  silenceMs: 120_000,
  /** The largest messages that a phone may send. */
  soundBytes: 32_000,
  textBytes: 2_048,
} as const;

export const LanguagePair = z
  .tuple([Language, Language])
  .refine(([one, other]) => one !== other, 'The two languages must differ');
export type LanguagePair = z.infer<typeof LanguagePair>;

export const CallSetup = z.discriminatedUnion('tool', [
  // `opening` is a written first question, which is answered aloud.
  z.object({ tool: z.literal('voice'), opening: userText(200).optional() }),
  z.object({ tool: z.literal('interpret'), languages: LanguagePair }),
]);
export type CallSetup = z.infer<typeof CallSetup>;

/** The first message on every socket. An id that is known rejoins its call. */
export const CallStart = z.object({
  type: z.literal('start'),
  /** Sent here because proxies log addresses, and a browser cannot set a socket's headers. */
  token: z.string(),
  id: z.guid(),
  setup: CallSetup,
  locale: LocaleTag.optional(),
});
export type CallStart = z.infer<typeof CallStart>;

export const PhoneMessage = z.discriminatedUnion('type', [
  CallStart,
  /** No sound follows for a while, so whatever was being said is complete. */
  z.object({ type: z.literal('pause') }),
  z.object({ type: z.literal('end') }),
]);
export type PhoneMessage = z.infer<typeof PhoneMessage>;

/** What a person said, and the answer to it or its translation. */
export const CallTurn = z.object({
  id: z.guid(),
  heard: z.string(),
  reply: z.string(),
  /** In Interpret, the language that was heard. */
  language: Language.optional(),
});
export type CallTurn = z.infer<typeof CallTurn>;

export const EndReason = z.enum(['hung_up', 'silence', 'disconnected', ...ErrorCode.options]);
export type EndReason = z.infer<typeof EndReason>;

/** The output of a call's job. It holds only the latest turns, as the phone has the rest. */
export const CallOutput = z.object({
  turns: z.array(CallTurn),
  reason: EndReason.catch('failed').optional(),
});
export type CallOutput = z.infer<typeof CallOutput>;

export const CallEnd = CallOutput.required().extend({
  costCredits: z.int(),
  refundedCredits: z.int(),
});
export type CallEnd = z.infer<typeof CallEnd>;

export const ServerMessage = z.discriminatedUnion('type', [
  /** On joining, and as each minute begins. */
  z.object({
    type: z.literal('meter'),
    costCredits: z.int(),
    balance: z.object({ allowanceRemaining: z.int(), packRemaining: z.int() }),
  }),
  /** The model is listening. The turns are the latest, for a phone that has missed some. */
  z.object({ type: z.literal('ready'), turns: z.array(CallTurn) }),
  /** The whole of a turn so far. Sound belongs to the turn that came before it. */
  z.object({ type: z.literal('turn'), turn: CallTurn, finished: z.boolean() }),
  /** Sound that has not been played yet is void. */
  z.object({ type: z.literal('interrupted') }),
  /** Every second, so that a dead connection can be told from a quiet one. */
  z.object({ type: z.literal('heartbeat') }),
  CallEnd.extend({ type: z.literal('ended') }),
  ErrorBody.extend({ type: z.literal('error') }),
]);
export type ServerMessage = z.infer<typeof ServerMessage>;

/** How a call ended, from its job. One that was swept or canceled has no reason of its own. */
export function callEndOf(
  job: Pick<Job, 'output' | 'errorCode' | 'costCredits' | 'refundedCredits'>,
): CallEnd {
  const output = CallOutput.nullable().parse(job.output);
  return {
    reason: job.errorCode ?? output?.reason ?? 'hung_up',
    turns: output?.turns ?? [],
    costCredits: job.costCredits,
    refundedCredits: job.refundedCredits,
  };
}

/** The turns with a new one added, or with a known one replaced. */
export function withTurn(turns: CallTurn[], turn: CallTurn): CallTurn[] {
  const isKnown = turns.some(({ id }) => id === turn.id);
  return isKnown ? turns.map((known) => (known.id === turn.id ? turn : known)) : [...turns, turn];
}
