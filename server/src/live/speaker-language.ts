import type { CallTurn, Language, LanguagePair } from '@multitool/contract';
import { francAll } from 'franc-min';

/** A script that only this one of our languages uses, or else the language's code in franc. */
const SIGNS: Record<Language, RegExp | string> = {
  en: 'eng',
  fr: 'fra',
  es: 'spa',
  de: 'deu',
  pt: 'por',
  id: 'ind',
  tr: 'tur',
  ja: /[\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Han}]/u,
  ko: /\p{sc=Hangul}/u,
  ar: /\p{sc=Arabic}/u,
  hi: /\p{sc=Devanagari}/u,
};

/** From 0 to 1. */
function likeness(text: string, language: Language, rival: Language): number {
  const sign = SIGNS[language];
  if (sign instanceof RegExp) return Number(sign.test(text));
  const only = [sign, SIGNS[rival]].filter((code) => typeof code === 'string');
  return new Map(francAll(text, { only, minLength: 1 })).get(sign) ?? 0;
}

/** Which of two languages was heard. The translation is in the other, so it counts as evidence. */
export function speakerLanguage(
  { heard, reply }: Pick<CallTurn, 'heard' | 'reply'>,
  [one, other]: LanguagePair,
): Language {
  const evidence = (from: Language, to: Language) =>
    likeness(heard, from, to) + likeness(reply, to, from);
  return evidence(one, other) >= evidence(other, one) ? one : other;
}
