import { LANGUAGE_NAMES, LANGUAGES } from '@multitool/contract';
import { useTranslation } from 'react-i18next';
import { LANGUAGE } from '../../storage/settings.ts';
import { useKept } from '../../storage/use-kept.ts';
import { RowGroup } from '../../ui/card.tsx';
import { ChoiceRow } from '../../ui/row.tsx';
import { Screen, ScrollColumn } from '../../ui/screen.tsx';

const CHOICES = ['system', ...LANGUAGES] as const;

export function LanguageScreen() {
  const { t } = useTranslation();
  const [chosen, choose] = useKept(LANGUAGE);
  return (
    <Screen title={t('settings.language')}>
      <ScrollColumn>
        <RowGroup>
          {CHOICES.map((choice) => (
            <ChoiceRow
              key={choice}
              title={
                choice === 'system' ? t('settings.systemLanguage') : LANGUAGE_NAMES[choice].own
              }
              chosen={choice === chosen}
              onPress={() => choose(choice)}
            />
          ))}
        </RowGroup>
      </ScrollColumn>
    </Screen>
  );
}
