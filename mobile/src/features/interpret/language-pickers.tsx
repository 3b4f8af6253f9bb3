import type { Language } from '@multitool/contract';
import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '../../ui/card.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Text } from '../../ui/text.tsx';
import { space } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useLanguages, type Side } from './use-languages.ts';

const WIDTH_FOR_TWO_NAMES = 300;

function Picker({ side, language }: { side: Side; language: Language }) {
  const { t } = useTranslation();
  return (
    <Touchable
      onPress={() => router.push(`/sheets/interpret-language?side=${side}`)}
      style={styles.picker}
    >
      <Text variant="caption" color="muted" centered>
        {t(`interpret.${side}`)}
      </Text>
      <Text variant="strong" color="accent" centered>
        {t(`interpret.languages.${language}`)}
      </Text>
    </Touchable>
  );
}

export function LanguagePickers() {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { mine, theirs, swap } = useLanguages();
  return (
    <Card style={[styles.card, width / fontScale >= WIDTH_FOR_TWO_NAMES && styles.sideBySide]}>
      <Picker side="mine" language={mine} />
      <IconButton icon={ArrowLeftRight} label={t('interpret.swap')} onPress={swap} />
      <Picker side="theirs" language={theirs} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: space.sm },
  sideBySide: { flexDirection: 'row' },
  picker: { flexGrow: 1, flexShrink: 1, width: '100%', justifyContent: 'center' },
});
