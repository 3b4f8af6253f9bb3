import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../ui/icon-button.tsx';
import { useToast } from '../ui/toast.tsx';

/** The row of icon buttons under a result. */
export function ActionBar({ children }: { children: ReactNode }) {
  return <View style={styles.bar}>{children}</View>;
}

export function CopyButton({ text, captioned }: { text: string; captioned?: boolean }) {
  const { t } = useTranslation();
  const toast = useToast();

  async function copy() {
    await setStringAsync(text);
    toast(t('common.copied'));
  }

  return <IconButton icon={Copy} label={t('common.copy')} captioned={captioned} onPress={copy} />;
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
});
