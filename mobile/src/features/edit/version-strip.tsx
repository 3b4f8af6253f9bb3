import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Picture } from '../../results/pictures/picture.tsx';
import { radius, space, TOUCH_TARGET, useTheme } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';

interface VersionStripProps {
  /** The original, and then each version. */
  paths: string[];
  shown: string;
  onShow: (path: string) => void;
}

export function VersionStrip({ paths, shown, onShow }: VersionStripProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={t('edit.versions')} style={styles.strip}>
      {paths.map((path, number) => (
        <Touchable
          key={path}
          role="radio"
          aria-label={number === 0 ? t('edit.original') : t('edit.version', { number })}
          aria-checked={path === shown}
          onPress={() => onShow(path)}
          style={[styles.ring, path === shown && { borderColor: colors.accent }]}
        >
          <Picture path={path} style={styles.thumbnail} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.xs },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.card },
  thumbnail: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: radius.small },
});
