import { LANGUAGES } from '@multitool/contract';
import { expect, test } from 'vitest';
import { speakerLanguage } from './speaker-language.ts';

const SENTENCE = {
  en: 'When does the next train leave?',
  fr: 'Quand part le prochain train ?',
  es: '¿A qué hora sale el siguiente tren?',
  de: 'Wann fährt der nächste Zug?',
  pt: 'Quando sai o próximo trem da estação?',
  ja: '次の電車はいつ出ますか？',
  ko: '다음 기차는 언제 떠나요?',
  ar: 'متى يغادر القطار التالي؟',
  hi: 'अगली ट्रेन कब जाएगी?',
  id: 'Kapan kereta berikutnya berangkat?',
  tr: 'Bir sonraki tren ne zaman kalkıyor?',
};

test.each(LANGUAGES)('%s is told from each of the other ten, on either side', (spoken) => {
  const found = LANGUAGES.filter((other) => other !== spoken).flatMap((other) => {
    const turn = { heard: SENTENCE[spoken], reply: SENTENCE[other] };
    return [speakerLanguage(turn, [spoken, other]), speakerLanguage(turn, [other, spoken])];
  });

  expect(new Set(found)).toEqual(new Set([spoken]));
});

test('a borrowed name does not change the language of a sentence', () => {
  const turn = { heard: 'Starbucksはどこ？', reply: 'Where is Starbucks?' };

  expect(speakerLanguage(turn, ['en', 'ja'])).toBe('ja');
});
