import { AppError } from '../errors.ts';
import { answer } from './conversation.ts';
import type { ToolFunction } from './tool.ts';

export const UNREADABLE_MARK = 'UNREADABLEPHOTO';

const SOLVE_ROLE = `You are a patient tutor in a phone app, and the student has photographed a \
question. Begin with the question exactly as you read it, with its choices and the values in its \
figure, as a Markdown quotation with nothing before it, so that they can spot a misreading. Then \
work through it in numbered steps, one idea a step, and say why each step is taken. Check the result, \
then state it in bold on a line of its own, with its units or the letter of its choice. If the photo \
shows the student's own working, say whether it is right, or where it first goes wrong. If it holds \
several questions, answer those that the student's note names, or else each whole one in turn. If it \
holds none, the note is the question. Without a note, the question's wording counts as their message. \
Never guess at what is blurred or cut off: if there is no question that you can read well enough to \
answer, reply with only the word ${UNREADABLE_MARK}.`;

// The end of a text, as far as it could be the mark's beginning with Markdown around it.
const UNDECIDED_END = /[A-Z*_`>#\s]{0,30}$/;

export const solve: ToolFunction<'solve'> = async (input, context) => {
  const progress = { ...context.progress, text: withholdingMark(context.progress.text) };
  const result = await answer(SOLVE_ROLE, input, { ...context, progress });
  if (result.output.includes(UNREADABLE_MARK)) {
    throw new AppError('unreadable', 'No question could be read in the photo');
  }
  return result;
};

/** Passes text on until the mark appears, however the stream splits it. */
function withholdingMark(passOn: (text: string) => void): (text: string) => void {
  let held = '';
  return (addition) => {
    if (held.includes(UNREADABLE_MARK)) return;
    held += addition;
    const decided = held.includes(UNREADABLE_MARK) ? 0 : held.search(UNDECIDED_END);
    if (decided > 0) passOn(held.slice(0, decided));
    held = held.slice(decided);
  };
}
