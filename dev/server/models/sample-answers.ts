import type { TextRequest } from '../../../server/src/models/text-model.ts';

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

/** An answer that shows each kind of formatting, in Arabic if the question was. */
export function sampleAnswer({ turns }: TextRequest): string {
  return /\p{Script=Arabic}/u.test(turns.at(-1)?.text ?? '') ? ARABIC : ENGLISH;
}
