import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { StartFooter } from '../../results/calls/call-buttons.tsx';
import { EndedCall } from '../../results/calls/ended-call.tsx';
import { useCall } from '../../results/calls/use-call.ts';
import { useExamples } from '../../results/tool-intro.tsx';
import { ToolScreen } from '../../results/tool-screen.tsx';
import { RowGroup } from '../../ui/card.tsx';
import { ChoiceRow } from '../../ui/row.tsx';
import { ScrollColumn } from '../../ui/screen.tsx';
import { Section } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';
import { space } from '../../ui/theme.ts';
import { Orb } from './orb.tsx';
import { VoiceCall } from './voice-call.tsx';

interface WelcomeProps {
  opening: string | undefined;
  onChoose: (opening: string | undefined) => void;
}

function Welcome({ opening, onChoose }: WelcomeProps) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const examples = useExamples('voice');
  return (
    <ScrollColumn>
      <View style={styles.intro}>
        <Orb size={height / 4} />
        <Text role="heading" variant="heading" centered>
          {t('voice.intro.title')}
        </Text>
        <Text color="muted" centered>
          {t('voice.intro.detail')}
        </Text>
      </View>
      <Section title={t('voice.openings')}>
        <RowGroup>
          {examples.map((example) => (
            <ChoiceRow
              key={example}
              title={example}
              chosen={example === opening}
              onPress={() => onChoose(example === opening ? undefined : example)}
            />
          ))}
        </RowGroup>
      </Section>
    </ScrollColumn>
  );
}

export function VoiceScreen() {
  const { t } = useTranslation();
  const { going, ended, start, microphoneDenied } = useCall();
  const [opening, setOpening] = useState<string>();

  if (going) return <VoiceCall call={going} />;
  return (
    <ToolScreen
      title={t('tools.voice')}
      footer={
        <StartFooter
          again={ended !== null}
          microphoneDenied={microphoneDenied}
          onStart={() => start({ tool: 'voice', opening: ended ? undefined : opening })}
        />
      }
    >
      {ended ? <EndedCall call={ended} /> : <Welcome opening={opening} onChoose={setOpening} />}
    </ToolScreen>
  );
}

const styles = StyleSheet.create({
  intro: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm },
});
