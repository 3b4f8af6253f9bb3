import type { Translation } from '../../catalogue.ts';
import type en from '../en/speech.ts';

export default {
  audio: {
    play: 'تشغيل',
    pause: 'إيقاف مؤقت',
    resume: 'استئناف',
    position: 'موضع التشغيل',
    positionOf: '{{position}} من {{duration}}',
    busy: 'أنهِ التسجيل أو المحادثة أولًا.',
    unplayable: 'لا يمكن تشغيل هذا الملف على هاتفك.',
  },
  reading: {
    pause: 'إيقاف القراءة مؤقتًا',
    stop: 'إنهاء القراءة',
    preparing: 'جارٍ تجهيز الصوت',
  },
  dictation: {
    start: 'إملاء',
    listening: 'جارٍ الاستماع',
    discard: 'حذف الإملاء',
    kept: 'إملاؤك محفوظ',
    insert: 'تحويل إلى نص',
  },
  recording: {
    record: 'تسجيل',
    running: 'جارٍ التسجيل',
    paused: 'التسجيل متوقف مؤقتًا',
    finish: 'إنهاء',
    saving: 'جارٍ حفظ التسجيل',
    hint: 'يمكنك قفل الهاتف أو مغادرة هذه الشاشة. ينتهي التسجيل تلقائيًا بعد ساعة.',
    title: 'تسجيل، {{when}}',
    noSpace: 'توشك مساحة هاتفك على النفاد. أفرغ بعضها ثم سجّل.',
  },
  transcript: {
    intro: {
      title: 'حوّل الكلام إلى نص',
      detail: 'محاضرات واجتماعات ومقابلات، مع التوقيت وتمييز المتحدثين.',
    },
    points: {
      record: 'سجّل حتى ساعة كاملة، ولو كان الهاتف مقفلًا',
      import: 'أو استورد ملف صوت أو فيديو لا يتجاوز {{megabytes, number}} ميغابايت',
      price: '{{price}} للدقيقة. ترى المجموع قبل أن تدفع.',
    },
    import: 'استيراد ملف',
    tooLarge: 'يتجاوز هذا الملف {{megabytes, number}} ميغابايت. اختر ملفًا أصغر.',
    measuring: 'جارٍ الرفع لحساب السعر',
    startOver: 'الحذف والبدء من جديد',
    saved: { title: 'محفوظ في السجل', detail: 'فرّغه الآن أو متى شئت.' },
    start: 'تفريغ',
    startRest: 'تفريغ الباقي',
    startUpTo: 'تفريغ حتى {{time}}',
    short: {
      title: 'يكفي رصيدك للتفريغ حتى {{time}}',
      detail: 'تكلفة الباقي {{price}}، ويمكنك تفريغه لاحقًا. لن تدفع ثمن أي دقيقة مرتين.',
    },
    topUp: 'إضافة نقاط',
    endsAt: 'ينتهي النص عند {{time}}',
    speaker: 'المتحدث {{number, number}}',
    playFromHere: 'يشغّل التسجيل من هنا',
  },
} satisfies Translation<typeof en>;
