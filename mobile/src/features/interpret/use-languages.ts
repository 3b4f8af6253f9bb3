import { languageOf, type Language, type LanguagePair } from '@multitool/contract';
import { useTranslation } from 'react-i18next';
import type { Kept } from '../../storage/kept-values.ts';
import { useKept } from '../../storage/use-kept.ts';

export type Side = 'mine' | 'theirs';

const CHOSEN: Kept<LanguagePair | null> = { key: 'settings/interpret', initial: null };

/** The two languages last chosen. At first the user's own is the app's. */
export function useLanguages() {
  const appLanguage = languageOf(useTranslation().i18n.language) ?? 'en';
  const [chosen, keep] = useKept(CHOSEN);
  const [mine, theirs]: LanguagePair = chosen ?? [appLanguage, appLanguage === 'en' ? 'es' : 'en'];
  const swap = () => keep([theirs, mine]);

  /** Choosing the other side's language swaps the two, so they always differ. */
  function choose(side: Side, language: Language) {
    const pair: LanguagePair = side === 'mine' ? [language, theirs] : [mine, language];
    return pair[0] === pair[1] ? swap() : keep(pair);
  }

  return { mine, theirs, swap, choose };
}
