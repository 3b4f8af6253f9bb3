import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { space, useTheme } from '../../ui/theme.ts';
import type { Action } from '../../ui/touchable.tsx';
import { useReportError } from '../../ui/use-attempt.ts';

export function CrashScreen({ error, retry }: { error: Error; retry: Action }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const reportError = useReportError();
  useEffect(() => reportError(error), [reportError, error]);
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <EmptyState
        icon={CircleAlert}
        hue="speak"
        title={t('crash.title')}
        detail={t('crash.detail')}
      />
      <Button label={t('common.retry')} onPress={retry} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', padding: space.lg },
});
