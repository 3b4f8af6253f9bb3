import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { useConfig } from '../api/config.ts';
import { Button } from '../ui/button.tsx';

export function LegalLinks() {
  const { t } = useTranslation();
  const { termsUrl, privacyUrl } = useConfig();
  return (
    <View style={styles.links}>
      <Button
        small
        kind="plain"
        role="link"
        label={t('support.terms')}
        onPress={() => Linking.openURL(termsUrl)}
      />
      <Button
        small
        kind="plain"
        role="link"
        label={t('support.privacy')}
        onPress={() => Linking.openURL(privacyUrl)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
