import { LANGUAGE_NAMES, type Language } from '@multitool/contract';

/** The instruction that every writing prompt shares. */
export function languageRule(appLanguage: Language): string {
  return `Write in the language that the user asks for. If they ask for none, use the main language \
of their own prose, leaving aside code, formulas, names and quotations. If that shows no language, \
use ${LANGUAGE_NAMES[appLanguage].english}.`;
}
