const ENGLISH = {
  title: 'Sample: a garden for the street',
  notice: 'This is a sample: no model has read what you wrote.',
  greeting: 'Dear neighbours,',
  closing: 'With best wishes,\n[Your name]',
  source: 'Sample source',
  headings: [
    'An empty lot can feed a street',
    'What the neighbours want',
    'Soil, sun and water',
    'What the first year costs',
    'Sharing the work',
    'What could go wrong',
    'How we will know that it works',
    'The next three steps',
  ],
  cues: ['Who benefits', 'What it takes', 'Where to begin', 'What to watch', 'Who decides'],
  sentences: [
    'The lot on the corner gets six hours of sun on most days.',
    'Twelve raised beds fit there, with room for a path and a bench.',
    'Rain from the roof next door covers half of the watering.',
    'Timber and soil are the largest costs, and both come only once.',
    'A rota of two households a week keeps the work light.',
    'Beans and lettuce give a first harvest within two months.',
    'People who garden side by side soon learn each other’s names.',
  ],
};

const ARABIC: Prose = {
  title: 'نموذج تجريبي: حديقة للحي',
  notice: 'هذا نص تجريبي: لم يقرأ أي نموذج ما كتبته.',
  greeting: 'جيراننا الأعزاء،',
  closing: 'مع أطيب التحيات،\n[اسمك]',
  source: 'مصدر تجريبي',
  headings: [
    'أرض خالية تطعم شارعًا',
    'ما يريده الجيران',
    'التربة والشمس والماء',
    'تكلفة السنة الأولى',
    'تقاسم العمل',
    'العقبات المحتملة',
    'كيف نقيس النجاح',
    'الخطوات الثلاث التالية',
  ],
  cues: ['من المستفيد', 'ما نحتاج إليه', 'من أين نبدأ', 'ما يجب مراقبته', 'من يقرر'],
  sentences: [
    'تصل الشمس إلى الأرض الواقعة عند الزاوية ست ساعات يوميًا.',
    'تتسع الأرض لاثني عشر حوضًا مع ممر ومقعد.',
    'تغطي مياه الأمطار من السطح المجاور نصف حاجة الري.',
    'الخشب والتربة أكبر التكاليف، ويُدفع ثمنهما مرة واحدة.',
    'تناوب أسرتين كل أسبوع يجعل العمل خفيفًا.',
    'تعطي الفاصولياء والخس أول محصول خلال شهرين.',
    'من يزرعون جنبًا إلى جنب يتعارفون سريعًا.',
  ],
};

export type Prose = typeof ENGLISH;

/** What sample reports, documents and decks are made of, in Arabic if the prompt was. */
export function proseFor(prompt: string): Prose {
  return /\p{Script=Arabic}/u.test(prompt) ? ARABIC : ENGLISH;
}

/** One of some lines, going round when they run out. */
export function lineAt(lines: string[], index: number): string {
  return lines[index % lines.length] ?? '';
}

export function linesFrom(lines: string[], start: number, count: number): string[] {
  return Array.from({ length: count }, (_, index) => lineAt(lines, start + index));
}
