import { AppError } from '../errors.ts';
import type { FinishReason, MediaPart, MediaReply } from '../models/model-call.ts';
import { brokenOff } from '../models/provider-errors.ts';
import type { TextReply } from '../models/text-model.ts';

function throwIfRefused(finish: FinishReason): void {
  if (finish === 'blocked') throw new AppError('refused', 'The model refused the request');
}

/** A reply's text. A refusal or an empty answer is not worth paying for, so it throws. */
export function requireText({ finish, text }: TextReply): string {
  throwIfRefused(finish);
  if (text.trim() === '') throw new AppError('failed', "The model's answer was empty");
  return text;
}

/** For a result that cannot say that it was cut off, as a written answer does. */
export function requireWhole<Reply extends { finish: FinishReason }>(reply: Reply): Reply {
  throwIfRefused(reply.finish);
  if (reply.finish === 'length') throw brokenOff();
  return reply;
}

export function requireMedia(reply: MediaReply): MediaPart {
  const { media } = requireWhole(reply);
  if (!media?.bytes.length) throw new AppError('failed', 'The model returned no media');
  return media;
}
