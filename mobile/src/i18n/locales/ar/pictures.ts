import type { Translation } from '../../catalogue.ts';
import type en from '../en/pictures.ts';

export default {
  photo: {
    attach: 'إرفاق صورة',
    gallery: 'اختيار صورة',
    camera: 'التقاط صورة',
    remove: 'إزالة الصورة',
    view: 'عرض بملء الشاشة',
    zoomIn: 'تكبير',
    zoomOut: 'تصغير',
    tooLarge: {
      title: 'حجم هذه الصورة أكبر من {{megabytes, number}} ميغابايت',
      detail: 'اختر صورة أصغر، أو خذ لها لقطة شاشة.',
    },
    unopenable: {
      title: 'تعذّر فتح هذه الصورة',
      detail: 'جرّب صورة أخرى، وتحقق من وجود مساحة فارغة في هاتفك.',
    },
  },
  media: {
    generate: 'إنشاء',
    generateAgain: 'إنشاء من جديد',
    save: 'حفظ',
    share: 'مشاركة',
    edit: 'تعديل',
    animate: 'تحريك',
    prompt: 'ما طلبته',
    savedToGallery: 'تم الحفظ في معرض الصور',
    savedToFolder: 'تم الحفظ في المجلد الذي اخترته',
    galleryDenied: {
      title: 'الحفظ في معرض الصور متوقف',
      detail: 'اسمح بإضافة الصور من الإعدادات، أو استخدم المشاركة.',
    },
  },
  image: {
    intro: { title: 'حوّل كلماتك إلى صورة', detail: 'اذكر الموضوع والمكان والأسلوب.' },
    prompt: 'صِف الصورة',
    shape: 'نسبة الأبعاد',
    ratio: '{{width, number}}:{{height, number}}',
    examples: {
      first: 'كثبان رملية عند الغروب، بأسلوب ملصق سياحي',
      second: 'سوق قديم تضيئه الفوانيس، بالألوان المائية',
      third: 'صورة استوديو لدلّة قهوة على قماش من الكتان',
    },
  },
  edit: {
    intro: { title: 'عدّل صورتك بالكلمات', detail: 'عدّلها كما تشاء. يبقى الأصل محفوظًا دائمًا.' },
    prompt: 'صِف التعديل',
    nextPrompt: 'صِف التعديل التالي',
    start: 'تعديل الصورة',
    again: 'تعديل هذه النسخة',
    before: 'قبل',
    after: 'بعد',
    compare: 'مقارنة الصورة قبل التعديل وبعده',
    versions: 'نُسخ الصورة',
    original: 'الأصل',
    version: 'النسخة {{number, number}}',
    examples: {
      first: 'اجعل الخلفية بيضاء تمامًا',
      second: 'أزل الأشخاص من الخلفية',
      third: 'حوّلها إلى لوحة زيتية',
    },
  },
  solve: {
    intro: { title: 'خطوات الحل لأي سؤال', detail: 'صوّر السؤال، أو اختر صورة أو لقطة شاشة.' },
    aim: 'ضع السؤال داخل الإطار',
    noCamera: 'تعذّر تشغيل الكاميرا. ما زال بإمكانك اختيار صورة.',
    torch: 'المصباح',
    cropHint: 'اسحب الزوايا لتحيط بسؤال واحد',
    corners: {
      topLeft: 'زاوية القص العلوية اليسرى',
      topRight: 'زاوية القص العلوية اليمنى',
      bottomLeft: 'زاوية القص السفلية اليسرى',
      bottomRight: 'زاوية القص السفلية اليمنى',
    },
    wholePhoto: 'الصورة كاملة',
    retake: 'إعادة التصوير',
    note: 'أضف ملاحظة (اختياري)',
    start: 'حلّ المسألة',
  },
  animate: {
    intro: {
      title: 'ابعث الحياة في صورتك',
      detail: 'احصل على فيديو مدته نحو خمس ثوانٍ، أفقي أو عمودي بحسب صورتك.',
    },
    prompt: 'صِف الحركة (اختياري)',
    video: 'الفيديو الخاص بك',
    examples: {
      first: 'تدور الكاميرا ببطء حول المشهد',
      second: 'تمرّ الغيوم ويتمايل سعف النخيل مع الريح',
      third: 'يبتسمون ويلوّحون للكاميرا',
    },
  },
  music: {
    intro: { title: 'حوّل فكرتك إلى موسيقى', detail: 'اذكر الطابع والنوع والآلات.' },
    prompt: 'صِف الموسيقى',
    length: 'المدة',
    examples: {
      first: 'تقاسيم عود هادئة لأمسية ممطرة',
      second: 'قانون وإيقاع مبهج لفيديو رحلة',
      third: 'وتريات وطبول سينمائية تتصاعد حتى الختام',
    },
  },
} satisfies Translation<typeof en>;
