import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../ui/button.tsx';
import { Text } from '../ui/text.tsx';
import { useConnection } from './use-account.ts';
import { useRestore } from './use-purchases.ts';

export function RestoreButton() {
  const { t } = useTranslation();
  const { restore, restoring, outcome } = useRestore();
  const offline = useConnection() !== 'online';
  return (
    <View style={styles.restore}>
      <Button
        small
        kind="plain"
        label={t('billing.restore.action')}
        busy={restoring}
        disabled={offline}
        onPress={restore}
      />
      {outcome && (
        <Text role="alert" variant="caption" centered>
          {t(`billing.restore.${outcome}`)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ restore: { maxWidth: '100%' } });
