import type { Translation } from '../../catalogue.ts';
import type en from '../en/live.ts';

export default {
  call: {
    start: 'بدء',
    startAgain: 'البدء من جديد',
    resume: 'استئناف',
    rate: '{{credits}} للدقيقة',
    soFar: '{{time}} · {{credits}} حتى الآن',
    summary: '{{time}} · {{credits}}',
    summaryWithRefund: '{{time}} · {{credits}} · {{refund}}',
    terms: 'تتوقف المحادثة تلقائيًا بعد دقيقتين من الصمت.',
    interrupt: 'مقاطعة',
    transcript: 'نص المحادثة',
    replay: 'إعادة الاستماع مجانًا',
    status: {
      connecting: 'جارٍ الاتصال',
      reconnecting: 'جارٍ الاتصال من جديد',
      paused: 'متوقف مؤقتًا',
      listening: 'يستمع',
      muted: 'الميكروفون مكتوم',
      thinking: 'يفكّر',
      speaking: 'يتحدث',
      ended: 'انتهت المحادثة',
    },
    ended: {
      silence: 'توقفت المحادثة بعد دقيقتين من الصمت',
      disconnected: 'توقفت المحادثة لانقطاع الاتصال',
      not_enough_credits: 'توقفت المحادثة لنفاد نقاطك',
      no_microphone: 'الميكروفون قيد الاستخدام في مكان آخر',
    },
    dropped: {
      title: 'انقطع الاتصال',
      detail: 'انتظر قبل أن تتحدث. لن تبدأ دقيقة جديدة في هذه الأثناء.',
    },
    paused: {
      title: 'الميكروفون متوقف',
      detail: 'لن تبدأ دقيقة جديدة حتى تستأنف.',
    },
    oneMinuteLeft: 'نقاطك تكفي لدقيقة واحدة أخرى',
    lastMinute: 'هذه آخر دقيقة في المحادثة',
    unsaved: {
      title: 'تعذّر الحفظ',
      detail: 'قد تكون مساحة هاتفك ممتلئة. انسخ نص المحادثة قبل أن تغادر.',
    },
  },
  voice: {
    intro: {
      title: 'تحدّث بحرية',
      detail: 'اسأل بصوتك واسمع الإجابة دون أن تلمس هاتفك.',
    },
    openings: 'افتتح بسؤال إن شئت',
    examples: {
      first: 'ماذا أطبخ بالعدس والأرز؟',
      second: 'ساعدني في التدرّب على مقابلة عمل',
      third: 'اختبرني في عواصم العالم',
    },
    tapToInterrupt: 'اضغط للمقاطعة',
    mute: 'كتم الميكروفون',
    end: 'إنهاء',
  },
  interpret: {
    intro: {
      title: 'لغتان وهاتف واحد',
      detail: 'ضعا الهاتف بينكما وتحدّثا بالتناوب. تُترجم كل جملة وتُنطق بصوت مسموع.',
    },
    mine: 'لغتك',
    theirs: 'لغة الطرف الآخر',
    pair: '{{mine}} و{{theirs}}',
    swap: 'تبديل اللغتين',
    flip: 'توجيه النص نحو الطرف الآخر',
    notTranslated: 'لم تُترجم هذه الجملة. يُرجى إعادتها.',
    translating: 'يترجم',
    languages: {
      en: 'الإنجليزية',
      fr: 'الفرنسية',
      es: 'الإسبانية',
      de: 'الألمانية',
      pt: 'البرتغالية',
      ja: 'اليابانية',
      ko: 'الكورية',
      ar: 'العربية',
      hi: 'الهندية',
      id: 'الإندونيسية',
      tr: 'التركية',
    },
  },
} satisfies Translation<typeof en>;
