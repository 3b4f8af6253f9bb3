import { Voice } from '@multitool/contract';
import { useTranslation } from 'react-i18next';
import { VOICE } from '../../storage/settings.ts';
import { useKept } from '../../storage/use-kept.ts';
import { RowGroup } from '../../ui/card.tsx';
import { ChoiceRow } from '../../ui/row.tsx';
import { Screen, ScrollColumn } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';

export function ReadingVoiceScreen() {
  const { t } = useTranslation();
  const [chosen, choose] = useKept(VOICE);
  return (
    <Screen title={t('settings.voice')}>
      <ScrollColumn>
        <RowGroup>
          {Voice.options.map((voice) => (
            <ChoiceRow
              key={voice}
              title={t(`settings.voices.${voice}`)}
              chosen={voice === chosen}
              onPress={() => choose(voice)}
            />
          ))}
        </RowGroup>
        <Text variant="caption" color="muted">
          {t('settings.voiceNote')}
        </Text>
      </ScrollColumn>
    </Screen>
  );
}
