import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StartFooter } from '../../results/calls/call-buttons.tsx';
import { EndedCall } from '../../results/calls/ended-call.tsx';
import { useCall } from '../../results/calls/use-call.ts';
import { ToolIntro } from '../../results/tool-intro.tsx';
import { ToolScreen } from '../../results/tool-screen.tsx';
import { RowGroup } from '../../ui/card.tsx';
import { ActionRow } from '../../ui/row.tsx';
import { ScrollColumn } from '../../ui/screen.tsx';
import { Section } from '../../ui/section.tsx';
import { InterpretCall } from './interpret-call.tsx';
import { LanguagePickers } from './language-pickers.tsx';
import { useLanguages } from './use-languages.ts';

const OFTEN_MET = ['en', 'es', 'fr', 'ja'] as const;

function Welcome() {
  const { t } = useTranslation();
  const { mine, choose } = useLanguages();
  const examples = OFTEN_MET.filter((language) => language !== mine).slice(0, 3);
  return (
    <ScrollColumn>
      <View style={styles.middle}>
        <ToolIntro tool="interpret" />
      </View>
      <Section title={t('common.examples')}>
        <RowGroup>
          {examples.map((language) => (
            <ActionRow
              key={language}
              title={t('interpret.pair', {
                mine: t(`interpret.languages.${mine}`),
                theirs: t(`interpret.languages.${language}`),
              })}
              onPress={() => choose('theirs', language)}
            />
          ))}
        </RowGroup>
      </Section>
    </ScrollColumn>
  );
}

export function InterpretScreen() {
  const { t } = useTranslation();
  const { going, ended, start, microphoneDenied } = useCall();
  const { mine, theirs } = useLanguages();

  const footer = (
    <>
      <LanguagePickers />
      <StartFooter
        again={ended !== null}
        microphoneDenied={microphoneDenied}
        onStart={() => start({ tool: 'interpret', languages: [mine, theirs] })}
      />
    </>
  );

  return (
    <>
      <Stack.Screen options={{ headerShown: !going, gestureEnabled: !going }} />
      {going ? (
        <InterpretCall call={going} />
      ) : (
        <ToolScreen title={t('tools.interpret')} footer={footer}>
          {ended ? <EndedCall call={ended} /> : <Welcome />}
        </ToolScreen>
      )}
    </>
  );
}

const styles = StyleSheet.create({ middle: { flexGrow: 1, justifyContent: 'center' } });
