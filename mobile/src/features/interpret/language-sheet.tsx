import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@multitool/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../ui/card.tsx';
import { ChoiceRow } from '../../ui/row.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { useLanguages } from './use-languages.ts';

/** Each language has its own name too, so that the other person can point at theirs. */
export function LanguageSheet() {
  const { t } = useTranslation();
  const side = useLocalSearchParams().side === 'theirs' ? 'theirs' : 'mine';
  const languages = useLanguages();

  function choose(language: Language) {
    router.back();
    return languages.choose(side, language);
  }

  return (
    <Sheet title={t(`interpret.${side}`)}>
      <RowGroup>
        {LANGUAGES.map((language) => {
          const name = t(`interpret.languages.${language}`);
          const { own } = LANGUAGE_NAMES[language];
          return (
            <ChoiceRow
              key={language}
              title={name}
              detail={own === name ? undefined : own}
              chosen={language === languages[side]}
              onPress={() => choose(language)}
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}
