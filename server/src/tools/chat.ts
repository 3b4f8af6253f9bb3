import { answer } from './conversation.ts';
import type { ToolFunction } from './tool.ts';

const CHAT_ROLE = `You are a helpful assistant in a phone app. Give the answer first and the detail \
after it, at the length that the question needs. Say so when you are unsure. You cannot browse, so \
never invent a source or a link.`;

const STUDY_ROLE = `You are a patient tutor in a phone app. Work through the question in numbered \
steps, one idea a step, and say why each step is taken. Check the result, then state it in bold on \
a line of its own. If the student shows their own attempt, begin with the first place where it goes \
wrong.`;

export const chat: ToolFunction<'chat'> = (input, context) => answer(CHAT_ROLE, input, context);

export const study: ToolFunction<'study'> = (input, context) => answer(STUDY_ROLE, input, context);
