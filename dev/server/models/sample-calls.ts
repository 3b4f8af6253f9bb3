import type { CallTurn, Language, LanguagePair } from '@multitool/contract';

type Exchange = Pick<CallTurn, 'heard' | 'reply'>;

const FIRST_QUESTION: Exchange = {
  heard: 'What can I cook with eggs and rice?',
  reply: 'This is a sample answer. Fried rice is ready in ten minutes. Do you have an onion?',
};

const FOLLOW_UP: Exchange = {
  heard: 'I do. What comes first?',
  reply: 'Another sample: soften the onion, stir in the rice, and add the eggs last.',
};

const AT_THE_PHARMACY: Record<Language, [question: string, answer: string]> = {
  en: ['Do you have anything for a headache?', 'Yes, this is a sample. Take it twice a day.'],
  fr: [
    'Avez-vous quelque chose contre le mal de tête ?',
    'Oui, voici un échantillon. Prenez-le deux fois par jour.',
  ],
  es: ['¿Tiene algo para el dolor de cabeza?', 'Sí, esto es una muestra. Tómela dos veces al día.'],
  de: [
    'Haben Sie etwas gegen Kopfschmerzen?',
    'Ja, das ist eine Probe. Nehmen Sie sie zweimal täglich.',
  ],
  pt: ['Você tem algo para dor de cabeça?', 'Sim, isto é uma amostra. Tome duas vezes por dia.'],
  ja: ['頭痛の薬は置いていますか？', 'はい、これはサンプルです。1日2回飲んでください。'],
  ko: ['두통약 있나요?', '네, 이건 샘플입니다. 하루에 두 번 드세요.'],
  ar: ['هل لديكم دواء للصداع؟', 'نعم، هذه عيّنة. تناولها مرتين في اليوم.'],
  hi: ['क्या आपके पास सिरदर्द की कोई दवा है?', 'हाँ, यह एक नमूना है। इसे दिन में दो बार लें।'],
  id: ['Apakah ada obat untuk sakit kepala?', 'Ada, ini sampelnya. Minum dua kali sehari.'],
  tr: ['Baş ağrısına bir şeyiniz var mı?', 'Evet, bu bir numune. Günde iki kez alın.'],
};

/** Two exchanges that take turns. With languages, the first speaker asks and the second answers. */
export function sampleExchange(turn: number, languages: LanguagePair | undefined): Exchange {
  const isFirst = turn % 2 === 0;
  if (!languages) return isFirst ? FIRST_QUESTION : FOLLOW_UP;
  const [one, other] = [AT_THE_PHARMACY[languages[0]], AT_THE_PHARMACY[languages[1]]];
  return isFirst ? { heard: one[0], reply: other[0] } : { heard: other[1], reply: one[1] };
}
