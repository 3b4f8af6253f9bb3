import type { Translation } from '../../catalogue.ts';
import type en from '../en/exports.ts';

export default {
  export: {
    title: 'تصدير',
    untitled: 'بلا عنوان',
    preparing: 'جارٍ تجهيز الملف…',
    formats: {
      pdf: { name: 'ملف PDF', use: 'للطباعة أو التسليم' },
      docx: { name: 'مستند Word', use: 'للتعديل في Word أو Pages أو مستندات Google' },
      pptx: { name: 'عرض PowerPoint', use: 'للتعديل والتقديم، مع ملاحظات المتحدث' },
      md: { name: 'ملف Markdown', use: 'لتطبيقات الملاحظات ومحررات النصوص' },
      txt: { name: 'نص', use: 'يُفتح على أي جهاز' },
      srt: { name: 'ملف ترجمة (SRT)', use: 'لمشغّلات الفيديو وبرامج تحريره' },
    },
    failed: { title: 'تعذّر إنشاء الملف', detail: 'لم يضِع شيء. أعد المحاولة أو اختر صيغة أخرى.' },
    noSpace: {
      title: 'لا توجد مساحة كافية في هاتفك',
      detail: 'أفرغ بعض المساحة، ثم أعد المحاولة.',
    },
  },
  markdown: {
    copy: 'نسخ',
    bullet: 'نقطة تعداد',
    item: 'العنصر {{number}}',
    quote: 'اقتباس',
    row: 'الصف {{number}}: {{cells}}',
    formula: 'صيغة رياضية: {{formula}}',
    wrap: 'التفاف الأسطر الطويلة',
    unwrap: 'إيقاف التفاف الأسطر',
    headings: 'العناوين',
    links: 'الروابط',
  },
} satisfies Translation<typeof en>;
