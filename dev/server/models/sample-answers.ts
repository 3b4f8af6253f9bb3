import type { TextRequest } from '../../../server/src/models/text-model.ts';
import { UNREADABLE_MARK } from '../../../server/src/tools/solve.ts';

const CODE = '```python\nroots = [x for x in range(10) if x**2 - 5*x + 6 == 0]\n```';

const ENGLISH = String.raw`This is a sample answer: no model has read your question.

## Factor it

1. Find two numbers that multiply to **6** and add to **−5**. They are −2 and −3.
2. Write \(x^2 - 5x + 6\) as a product, and set each factor to zero.

\[(x - 2)(x - 3) = 0\]

| Factor | Root | Check |
|---|---|---|
| x − 2 | 2 | 4 − 10 + 6 = 0 |
| x − 3 | 3 | 9 − 15 + 6 = 0 |

${CODE}`;

const ARABIC = String.raw`هذه إجابة تجريبية: لم يقرأ أي نموذج سؤالك.

## حلّل المعادلة

1. ابحث عن عددين حاصل ضربهما **6** ومجموعهما \(-5\).
2. اكتب \(x^2 - 5x + 6\) على صورة حاصل ضرب، ثم ساوِ كل عامل بالصفر.

\[(x - 2)(x - 3) = 0\]

| العامل | الجذر |
|---|---|
| الأول | 2 |
| الثاني | 3 |

Python تصل إلى النتيجة نفسها في سطر واحد:

${CODE}`;

const SOLUTION = String.raw`> Evaluate \(\int_0^2 3t^2\,dt\).

This is a sample answer: no model has read your photo.

1. Raise the power by one and divide by the new power, which gives the antiderivative \(t^3\).
2. Take its value at the upper limit, less its value at the lower: \(2^3 - 0^3 = 8\).
3. To check, differentiate \(t^3\), which gives \(3t^2\) again.

**The integral is 8.**`;

/** An answer that shows each kind of formatting, in Arabic if the question was. */
export function sampleAnswer({ turns, instructions }: TextRequest): string {
  const question = turns.at(-1)?.text ?? '';
  if (instructions.includes(UNREADABLE_MARK)) {
    return question.includes('#unreadable') ? UNREADABLE_MARK : SOLUTION;
  }
  return /\p{Script=Arabic}/u.test(question) ? ARABIC : ENGLISH;
}
