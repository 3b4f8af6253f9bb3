import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toolRoute } from '../../results/routes.ts';
import { IconButton } from '../../ui/icon-button.tsx';
import { Text } from '../../ui/text.tsx';
import { space, useTheme } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';

export function PromptBar() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.line }]}>
      <Touchable onPress={() => router.push('/chat?begin=typing')} style={styles.prompt}>
        <Text color="muted">{t('chat.askAnything')}</Text>
      </Touchable>
      <IconButton
        icon={Camera}
        label={t('home.photograph')}
        onPress={() => router.push(toolRoute('solve'))}
      />
      <IconButton
        icon={Mic}
        label={t('home.dictate')}
        onPress={() => router.push('/chat?begin=dictating')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: space.sm,
    borderRadius: 28,
    borderWidth: 1,
  },
  prompt: { flex: 1, justifyContent: 'center', minHeight: 52, paddingStart: space.lg },
});
